// What a phone build would be made from, as far as that can be made without the phone SDKs.

import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '@/scripts/expo';
import { BUILD, ROOT } from '@/scripts/paths';

const read = (...parts) => readFileSync(path.join(...parts), 'utf8');

test.each(['ios', 'android'])(
  'the %s bundle exports, with no stand-in or tool in it',
  (platform) => {
    const exported = path.join(BUILD, platform);
    // Hermes's compiler isn't published for Linux on Arm.
    const bytecode =
      process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    runExpo([
      'export',
      '--platform',
      platform,
      '--source-maps',
      ...bytecode,
      '--output-dir',
      exported,
    ]);

    const map = readdirSync(exported, { recursive: true }).find((file) => file.endsWith('.map'));
    const ours = JSON.parse(read(exported, map))
      .sources.map((file) => file.replace(ROOT, ''))
      .filter((file) => !file.includes('node_modules'));
    expect(ours).toEqual(expect.arrayContaining(['/src/device/nativeOutput.ts', '/app/synth.tsx']));
    expect(ours.filter((file) => /^\/(dev|test|bench|scripts)\/|\.test\./.test(file))).toEqual([]);
  },
);

test.each([
  [
    'apple',
    [
      '"podName":"SynthOutput"',
      'SynthOutputModule',
      '"podName":"DisplayRotation"',
      'DisplayRotationModule',
    ],
  ],
  [
    'android',
    [
      'app.swaytone.synthoutput.SynthOutputModule',
      'app.swaytone.displayrotation.DisplayRotationModule',
    ],
  ],
])('autolinking finds both modules for %s', (platform, names) => {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  const linked = execFileSync('npx', args, { cwd: ROOT, encoding: 'utf8' });
  for (const name of names) expect(linked).toContain(name);
});

describe('prebuild', () => {
  let project;

  // In a copy, so that a developer's own ios/ and android/ are left alone.
  beforeAll(() => {
    project = mkdtempSync(path.join(tmpdir(), 'swaytone-'));
    for (const name of ['package.json', 'app.json', 'assets', 'plugins', 'modules']) {
      cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
    runExpo(['prebuild', '--no-install'], project);
  });
  afterAll(() => rmSync(project, { recursive: true }));

  function permissionsIn(variant) {
    const tags = read(project, 'android/app/src', variant, 'AndroidManifest.xml').match(
      /<uses-permission [^>]*>/g,
    );
    const namesOf = (removed) =>
      tags
        .filter((tag) => tag.includes('"remove"') === removed)
        .map((tag) => /permission\.(\w+)/.exec(tag)[1])
        .sort();
    return { asked: namesOf(false), removed: namesOf(true) };
  }

  test('gives Android no permission that prompts, no service and no backup', () => {
    expect(permissionsIn('main')).toEqual({
      asked: ['HIGH_SAMPLING_RATE_SENSORS', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'],
      removed: [
        'ACTIVITY_RECOGNITION',
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ],
    });
    const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).not.toContain('<service');
  });

  test('takes the network from an Android release', () => {
    expect(permissionsIn('release')).toEqual({ asked: [], removed: ['INTERNET'] });
  });

  test('gives iOS scenes, two honest usage strings and no background mode', () => {
    const plist = read(project, 'ios/Swaytone/Info.plist');
    // The first is the development client's, and its build phase takes it out of a release.
    expect(plist.match(/NS\w+UsageDescription/g)).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(read(project, 'ios/Swaytone.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
    expect(plist).toContain('UIApplicationSceneManifest');
    expect(plist).not.toContain('UIBackgroundModes');
  });

  test('finds the engine’s C inside the module', () => {
    expect(existsSync(path.join(project, 'modules/synth-output/cpp/generated/dsp.inc'))).toBe(true);
  });
});
