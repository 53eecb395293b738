import { during, loudness } from '@/test/sound/measure';
import { hear, key, melody, patch } from '@/test/sound/scores';

// What each of the twelve semitones above the root becomes. A tie goes down.
const SNAPPED = {
  major: [0, 0, 2, 2, 4, 5, 5, 7, 7, 9, 9, 11],
  dorian: [0, 0, 2, 3, 3, 5, 5, 7, 7, 9, 10, 10],
  phrygian: [0, 1, 1, 3, 3, 5, 5, 7, 8, 8, 10, 10],
  lydian: [0, 0, 2, 2, 4, 4, 6, 7, 7, 9, 9, 11],
  mixolydian: [0, 0, 2, 2, 4, 5, 5, 7, 7, 9, 10, 10],
  minor: [0, 0, 2, 3, 3, 5, 5, 7, 8, 8, 10, 10],
  locrian: [0, 1, 1, 3, 3, 5, 6, 6, 8, 8, 10, 10],
  majorPentatonic: [0, 0, 2, 2, 4, 4, 7, 7, 7, 9, 9, 12],
  minorPentatonic: [0, 0, 3, 3, 3, 5, 5, 7, 7, 10, 10, 10],
  blues: [0, 0, 3, 3, 3, 5, 6, 7, 7, 10, 10, 10],
};

test.each(Object.entries(SNAPPED))('%s, from each of the twelve roots', (scale, snapped) => {
  for (let root = 0; root < 12; root++) {
    const events = snapped.flatMap((_, step) =>
      key(48 + root + step, step * 0.02, step * 0.02 + 0.01),
    );
    const preset = patch({}, { arp: { scaleLock: true, root, scale } });
    expect(melody({ seconds: 0.25, preset, events })).toEqual(
      snapped.map((step) => 48 + root + step),
    );
  }
});

test('it snaps after the arp’s transpose', () => {
  const preset = patch(
    {},
    { arp: { enabled: true, steps: 3, transpose: [0, 1, 5], scaleLock: true } },
  );
  expect(melody({ seconds: 0.3, preset, events: key(61) })).toEqual([60, 62, 65]);
});

test.each([
  [120, 24, 120],
  [125, 7, 120],
  [3, -24, 3],
  [2, -5, 9],
])('note %i moved by %i folds back to %i', (note, transpose, folded) => {
  const preset = patch({}, { arp: { enabled: true, transpose: [transpose] } });
  expect(melody({ seconds: 0.1, preset, events: key(note) })).toEqual([folded]);
});

test('a note ends even if the scale changed under it', () => {
  const events = [...key(61, 0, 0.2), { at: 0.1, arp: { root: 1, scale: 'blues' } }];
  const sound = hear({ seconds: 0.5, preset: patch({}, { arp: { scaleLock: true } }), events });
  expect(loudness(during(sound, 0.25))).toBeLessThan(-120);
});
