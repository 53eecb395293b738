import * as fc from 'fast-check';

import { DIVISIONS, SCALE_IDS } from '@/src/patch/music';
import { mapParams } from '@/src/patch/parameters';

const hundredths = (min: number, max: number) =>
  fc.integer({ min, max }).map((value) => value / 100);
const sixteen = <T>(item: fc.Arbitrary<T>) => fc.array(item, { minLength: 16, maxLength: 16 });

const share = hundredths(0, 100);
const amount = fc.oneof(fc.constant(0), hundredths(-100, 100));
const count = fc.integer({ min: 1, max: 16 });
const division = fc.constantFrom(...DIVISIONS);

/** Mostly a few neighbours, so that sources often meet on one pitch. */
export const anyNote = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 60, max: 66 }) },
  { weight: 1, arbitrary: fc.constantFrom(0, 1, 30, 100, 126, 127) },
);

export const anyPose = fc.record({ x: hundredths(-150, 150), y: hundredths(-150, 150) });

export const anyArp = fc.record({
  enabled: fc.boolean(),
  syncDiv: division,
  steps: count,
  transpose: sixteen(fc.integer({ min: -24, max: 24 })),
  gate: sixteen(share),
  resetEnabled: fc.boolean(),
  resetBars: count,
  scaleLock: fc.boolean(),
  root: fc.nat(11),
  scale: fc.constantFrom(...SCALE_IDS),
});

const anyStep = fc.record({
  on: fc.boolean(),
  note: anyNote,
  velocity: share,
  lengthSteps: hundredths(25, 400),
});
const anyPattern = fc.record({ rateDiv: division, length: count, steps: sixteen(anyStep) });
const anySetting = fc.record({
  value: share,
  left: amount,
  right: amount,
  back: amount,
  forward: amount,
});

export const anyPreset = fc.record({
  version: fc.constant(1),
  params: fc.record(mapParams(() => anySetting)),
  arp: anyArp,
  patterns: fc.array(anyPattern, { minLength: 4, maxLength: 4 }),
});
