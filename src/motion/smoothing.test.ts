import * as fc from 'fast-check';

import { createPlainLowPass, jitter, lag } from '@/bench/smoothing';

import { createSmoother } from './smoothing';

test('has under a quarter of a plain low-pass’s lag', () => {
  expect(lag(createSmoother) / lag(createPlainLowPass)).toBeLessThan(0.25);
});

test('and under 0.55 of its jitter, on noise the size of a sensor’s', () => {
  const noise = fc.noBias(fc.integer({ min: -600, max: 600 })).map((value) => value / 1e5);
  const samples = fc.sample(fc.record({ x: noise, y: noise }), { seed: 60, numRuns: 1200 });
  const timed = samples.map((tilt, index) => ({ ...tilt, seconds: index / 60 }));
  expect(jitter(createSmoother, timed) / jitter(createPlainLowPass, timed)).toBeLessThan(0.55);
});

test('goes by the samples’ own times', () => {
  const after = (seconds) =>
    [
      { x: 0, y: 0, seconds: 0 },
      { x: 0.02, y: 0, seconds },
    ].map(createSmoother())[1].x;
  expect(after(1)).toBeGreaterThan(5 * after(1 / 60));
});
