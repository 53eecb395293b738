import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT } from '@/scripts/paths';

import { difference, noteHeard } from './sound/measure';
import { CD_STEREO, readWav } from './sound/readWav';
import { hear, key, patch, tilt } from './sound/scores';

let folder;
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'swaytone-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function render(score, preset) {
  writeFileSync(path.join(folder, 'score.json'), JSON.stringify(score));
  writeFileSync(path.join(folder, 'preset.json'), preset);
  const args = [
    '--prefix',
    ROOT,
    'run',
    '-s',
    'render',
    '--',
    'score.json',
    'out.wav',
    '--preset',
    'preset.json',
  ];
  return spawnSync('npm', args, { cwd: folder, encoding: 'utf8' });
}

test('writes the score as a WAV, with the preset that is named', () => {
  const { status } = render(
    { seconds: 1.5, events: key(60) },
    JSON.stringify(patch({ 'oscA.coarse': 7 })),
  );
  const { format, left } = readWav(readFileSync(path.join(folder, 'out.wav')));
  expect([status, format, left.length, noteHeard(left)]).toEqual([0, CD_STEREO, 66150, 67]);
});

test.each([
  [{ seconds: 1 }, '{"version": 1}', 'Not a valid preset file\nIt has no “params”.\n'],
  [
    { seconds: 2, events: [{ at: 1.5, load: {} }] },
    JSON.stringify(patch()),
    'Not a valid preset file\n',
  ],
  [{ seconds: 1, events: [{ at: 0, keydown: 60 }] }, JSON.stringify(patch()), 'keydown'],
])('a refusal exits 1 with its cause, and leaves no file (%#)', (score, preset, message) => {
  expect(render(score, preset)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
  expect(readdirSync(folder)).toEqual(['preset.json', 'score.json']);
});

test('the order of a score’s events makes no difference', () => {
  const events = [
    ...key(60, 0, 0.3),
    ...key(60, 0.3, 0.6),
    { at: 0, arp: { enabled: true, msOffset: 20 } },
    { at: 0, pattern: 1 },
    { at: 0, sequencer: 'start' },
    tilt(0.2, { x: 0.5, y: 0 }),
    { at: 0.2, calibrate: true },
  ];
  const play = (ordered) => hear({ seconds: 1, events: ordered });
  expect(difference(play(events), play([...events].reverse()))).toBeLessThan(-200);
});
