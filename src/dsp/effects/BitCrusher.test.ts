import { during, loudness, noteHeard, peak } from '@/test/sound/measure';
import { hear, hearNote, key, patch } from '@/test/sound/scores';

test.each([1, 2, 3, 4, 6])('%i bits give two to that many levels', (bits) => {
  const sound = during(hearNote({ 'fx.bitDepth': bits }), 0.5);
  const top = peak(sound);
  expect(new Set(sound.map((sample) => Math.round((sample / top) * 500))).size).toBe(2 ** bits);
});

test.each([1, 0.02])('one bit keeps a level of %d audible, and no louder', (level) => {
  const crushed = hearNote({ 'fx.bitDepth': 1, 'oscA.level': level });
  expect(Math.abs(loudness(crushed) - loudness(hearNote({ 'oscA.level': level })))).toBeLessThan(4);
  expect(noteHeard(crushed)).toBe(69);
});

test('silence stays silent', () => {
  const sound = hear({
    seconds: 1,
    preset: patch({ 'fx.bitDepth': 1 }),
    events: key(69, 0.2, 0.4),
  });
  expect(peak(during(sound, 0, 0.2))).toBe(0);
  expect(peak(during(sound, 0.41))).toBeLessThan(1e-6);
});
