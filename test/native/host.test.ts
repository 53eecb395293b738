import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';

import { compileWithHost, NATIVE_BUILD, PHONE_FLAGS } from '@/scripts/native/compile';
import { recordTape } from '@/scripts/native/tape';
import { HOST } from '@/scripts/paths';
import { STARTER_SOUNDS } from '@/src/patch/starterSounds';
import { peak } from '@/test/sound/measure';
import { anyPreset } from '@/test/sound/randomSounds';
import { circling, key } from '@/test/sound/scores';

const TAPE = path.join(NATIVE_BUILD, 'test.tape');
let driver;

beforeAll(() => {
  driver = compileWithHost(path.join(__dirname, 'host_driver.cpp'));
});

/** RUN_WITH names an emulator, for a driver that was cross-compiled. */
function drive(job, ...args) {
  const [program, ...rest] = [process.env.RUN_WITH, driver, job, TAPE, ...args].filter(Boolean);
  const { status, stderr, stdout } = spawnSync(program, rest, { maxBuffer: 1e8 });
  return { outcome: { status, complaint: String(stderr) }, stdout };
}

const CLEAN = { status: 0, complaint: '' };

const events = [
  { at: 0, sequencer: 'start' },
  ...[48, 52, 55, 59, 62, 65].flatMap((note, order) => key(note, 0.1 + order * 0.113, 1.5)),
  ...circling(0, 2.5, 0.9),
  { at: 2, sequencer: 'stop' },
];

test.each([
  ...STARTER_SOUNDS.map(({ name }, starter) => [name, { starter }]),
  ...fc
    .sample(anyPreset, { seed: 96, numRuns: 8 })
    .map((preset, index) => [`Random preset ${index}`, { preset }]),
])('%s renders to the WebAssembly’s very samples at every buffer size', (_, sound) => {
  const wanted = recordTape({ seconds: 3, events, ...sound }, TAPE);
  expect(peak(wanted)).toBeGreaterThan(0);
  for (const bufferFrames of [64, 96, 441, 1024, 4096]) {
    const { outcome, stdout } = drive('play', String(bufferFrames));
    expect(outcome).toEqual(CLEAN);
    expect(stdout.equals(Buffer.from(wanted.buffer))).toBe(true);
  }
});

test.each([
  ['a full queue refuses a batch whole, and loses none that it took', 'fullQueue'],
  ['a trap becomes silence and a fault, and a reset recovers', 'trap'],
  ['a reported fault silences the output until a reset', 'fault'],
  ['capture has no gap after a 2 s stall, and says where a longer one begins', 'capture'],
  ['batches apply whole while another thread floods and resets the host', 'flood'],
])('%s', (_, job) => {
  recordTape({ seconds: 0.2, events: key(60) }, TAPE);
  expect(drive(job).outcome).toEqual(CLEAN);
});

test.each(['SynthOutput.podspec', 'android/CMakeLists.txt'])(
  '%s builds with the flags that are tested',
  (file) => {
    expect(readFileSync(path.join(HOST, '..', file), 'utf8')).toContain(PHONE_FLAGS.join(' '));
  },
);
