// Plays a score into a WAV file, with no screen. docs/rendering.md has the score's format.

import { open, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { createWavWriter } from '@/src/audio/wavWriter';
import { checkFileSize, InvalidPreset, parseJsonFile } from '@/src/patch/presetReader';

import { playScore } from './score/playScore';
import type { Score } from './score/scoreSchema';

const USAGE = 'Usage: npm run render -- score.json out.wav [--preset file]';

// npm runs scripts from the project's root, wherever the user typed the command.
const fromUser = (file: string) => path.resolve(process.env.INIT_CWD ?? '.', file);

async function readScore(file: string, presetFile?: string): Promise<Score> {
  const score: Score = JSON.parse(new TextDecoder().decode(await readFile(fromUser(file))));
  if (presetFile === undefined) return score;
  checkFileSize((await stat(fromUser(presetFile))).size);
  const preset = parseJsonFile(await readFile(fromUser(presetFile)));
  return { ...score, starter: undefined, preset };
}

async function render(score: Score, destination: string) {
  const performance = playScore(score);
  // A score can be refused half-way, and that mustn't cost the file that was there.
  const unfinished = `${destination}.rendering`;
  const file = await open(unfinished, 'w');
  try {
    const wav = createWavWriter(async (at, bytes) => void (await file.writev([bytes], at)));
    for (let second = 0; second < performance.seconds; second++) {
      wav.append(performance.renderUntil(Math.min(second + 1, performance.seconds)));
      await wav.written();
    }
    await wav.finish();
    await file.close();
    await rename(unfinished, destination);
  } finally {
    await file.close();
    await rm(unfinished, { force: true });
  }
}

function explain(error: Error): string {
  if (error instanceof InvalidPreset) return `${error.message}\n${error.reason}`;
  if (error instanceof z.ZodError) return `Not a valid score\n${z.prettifyError(error)}`;
  if (error instanceof SyntaxError) return `Not a valid score\n${error.message}`;
  return error.message;
}

async function main() {
  const options = { preset: { type: 'string' } } as const;
  const { positionals, values } = parseArgs({ options, allowPositionals: true });
  if (positionals.length !== 2) throw new Error(USAGE);
  await render(await readScore(positionals[0], values.preset), fromUser(positionals[1]));
}

main().catch((error: Error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
