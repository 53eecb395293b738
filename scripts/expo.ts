import { execFileSync, spawn } from 'node:child_process';
import path from 'node:path';

import { ROOT } from './paths';

const CLI = path.join(ROOT, 'node_modules/expo/bin/cli');

// Expo's own --offline flag would force LAN mode, where browsers allow no AudioWorklet.
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs an Expo command to its end, with no network and no prompts. */
export function runExpo(args: string[], cwd = ROOT): void {
  const quiet = { ...env, CI: '1', NODE_ENV: 'production' as const };
  execFileSync(process.execPath, [CLI, ...args], { cwd, env: quiet, stdio: 'pipe' });
}

export function startExpo(args: string[]) {
  return spawn(process.execPath, [CLI, ...args], { cwd: ROOT, env, stdio: 'inherit' });
}
