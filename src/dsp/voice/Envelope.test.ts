import { brightness, during, peak } from '@/test/sound/measure';
import { hear, key, NOISE, patch } from '@/test/sound/scores';

test('the amp envelope takes the times that its controls show', () => {
  const preset = patch({
    'amp.attack': 0.2,
    'amp.decay': 0.3,
    'amp.sustain': 0.4,
    'amp.release': 0.5,
  });
  const sound = hear({ seconds: 2, preset, events: key(93, 0, 1) });
  const level = (seconds) => peak(during(sound, seconds, seconds + 0.001)) / peak(sound);

  expect(level(0.1)).toBeCloseTo(0.5, 1);
  expect(level(0.2)).toBeCloseTo(1, 1);
  expect(level(0.3)).toBeGreaterThan(0.5);
  expect(level(0.5)).toBeCloseTo(0.4, 2);
  expect(level(0.99)).toBeCloseTo(0.4, 2);
  expect(level(1.48)).toBeGreaterThan(1e-4);
  expect(level(1.505)).toBeLessThan(1e-6);
});

test('the filter has an envelope of its own', () => {
  const preset = patch({
    ...NOISE,
    'noise.route': 0,
    'amp.release': 10,
    'filter.freq': 500,
    'filter.resonance': 0.8,
    'filter.envAmount': 2,
    'filter.attack': 0.5,
    'filter.decay': 1,
    'filter.sustain': 0.5,
    'filter.release': 0.2,
  });
  const sound = hear({ seconds: 3, preset, events: key(60, 0, 2) });
  const octavesUp = (from, to) => Math.log2(brightness(during(sound, from, to)) / 500);

  expect(octavesUp(0.48, 0.54)).toBeGreaterThan(1.8);
  expect(octavesUp(1.5, 2)).toBeCloseTo(1, 1);
  expect(octavesUp(2.3, 3)).toBeCloseTo(0, 1);
});
