import { during, loudness, spectrum } from '@/test/sound/measure';
import { hear, key, POSES, tilt } from '@/test/sound/scores';

import { linkedTo } from './modulation';
import { PARAM_IDS } from './parameters';
import { BLANK_SOUND, DIRECTIONS } from './sound';
import { STARTER_SOUNDS } from './starterSounds';

const FLAT = { x: 0, y: 0 };
const RIFF = [{ at: 0, sequencer: 'start' }];

const play = (starter, pose, notes = RIFF) =>
  hear({ seconds: 4, starter, events: [tilt(0, pose), ...notes] });

/** Octave-band levels every 93 ms, down to 45 dB under the loudest: what an ear keeps, without phase. */
function impression(sound) {
  const levels = [];
  for (let at = 0; at + 4096 <= sound.length; at += 4096) {
    const parts = spectrum(sound.subarray(at, at + 4096));
    for (let hertz = 100; hertz < 10000; hertz *= 2)
      levels.push(parts.band(hertz, hertz * 2) + 10 * Math.log10(hertz));
  }
  const floor = Math.max(...levels) - 45;
  return levels.map((level) => Math.max(level - floor, 0));
}

function unlikeness(sound, other) {
  const others = impression(other);
  return Math.sqrt(
    impression(sound).reduce((sum, level, i) => sum + (level - others[i]) ** 2, 0) / others.length,
  );
}

const atRest = STARTER_SOUNDS.map((_, starter) => play(starter, FLAT));

describe.each(STARTER_SOUNDS.map(({ name }, starter) => [name, starter]))('%s', (_, starter) => {
  test.each(DIRECTIONS)('changes clearly when tilted %s', (direction) => {
    expect(unlikeness(atRest[starter], play(starter, POSES[direction]))).toBeGreaterThan(5);
  });

  test('is unlike the others', () => {
    for (const other of atRest.filter((sound) => sound !== atRest[starter])) {
      expect(unlikeness(atRest[starter], other)).toBeGreaterThan(8);
    }
  });

  test('is silenced by no pose', () => {
    for (const notes of [RIFF, key(48), key(71)]) {
      const rest = loudness(play(starter, FLAT, notes));
      for (const x of [-1.1, -0.5, 0, 0.5, 1.1]) {
        for (const y of [-1.1, 0, 1.1])
          expect(loudness(play(starter, { x, y }, notes))).toBeGreaterThan(rest - 12);
      }
    }
  });
});

test.each([
  ['pattern', RIFF],
  ['held key', key(60)],
])('at rest, each one’s %s is within 6 dB of the others’', (_, notes) => {
  const levels = STARTER_SOUNDS.map((_, starter) =>
    loudness(during(play(starter, FLAT, notes), 0.3)),
  );
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(6);
});

test('the default is the table’s values, one link per direction and one riff', () => {
  const { params, patterns } = STARTER_SOUNDS[0].sound;
  for (const id of PARAM_IDS) expect(params[id].value).toBe(BLANK_SOUND.params[id].value);
  for (const direction of DIRECTIONS) expect(linkedTo(params, direction)).toHaveLength(1);
  expect(params['filter.freq']).toMatchObject({ left: 0, back: 0, forward: 0 });
  expect(linkedTo(params, 'right')).toEqual(['filter.freq']);
  expect(patterns.map(({ steps }) => steps.some(({ on }) => on))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
