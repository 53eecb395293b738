import {
  centsBetween,
  during,
  hertzOf,
  loudness,
  onsets,
  pitch,
  toFrames,
} from '@/test/sound/measure';
import { hear, hearNote, key, patch } from '@/test/sound/scores';

const WET = { 'fx.delay.time': 0.6, 'fx.delay.feedback': 0.6, 'fx.delay.mix': 1 };

describe.each([48, 60, 71])('note %i', (note) => {
  test.each([12, 7, 0.5, 0, -5, -12])(
    'each repeat is %d semitones on, within 5 cents',
    (semitones) => {
      const preset = patch({ ...WET, 'fx.delay.pitch': semitones });
      const sound = hear({ seconds: 1.8, preset, events: key(note, 0, 0.55) });
      for (const repeat of [1, 2]) {
        const echo = during(sound, 0.6 * repeat + 0.08, 0.6 * repeat + 0.48);
        expect(centsBetween(pitch(echo), hertzOf(note + semitones * repeat))).toBeLessThan(5);
      }
    },
  );
});

test('the shortest time shifts pitch too', () => {
  const sound = hearNote({
    ...WET,
    'fx.delay.time': 0.02,
    'fx.delay.feedback': 0,
    'fx.delay.pitch': 12,
  });
  expect(centsBetween(pitch(during(sound, 0.2)), 880)).toBeLessThan(5);
});

test.each([0.02, 0.25, 1.5])('the first repeat comes after %d s', (seconds) => {
  const [first] = onsets(hearNote({ ...WET, 'fx.delay.time': seconds }, 69, 1.6));
  expect(Math.abs(first - toFrames(seconds))).toBeLessThanOrEqual(1);
});

test('with no feedback there is one repeat', () => {
  const sound = hear({
    seconds: 2,
    preset: patch({ ...WET, 'fx.delay.feedback': 0 }),
    events: key(69, 0, 0.1),
  });
  expect(loudness(during(sound, 0.6, 0.7))).toBeGreaterThan(-20);
  expect(loudness(during(sound, 1))).toBeLessThan(-120);
});
