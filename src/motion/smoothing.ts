import { OneEuroFilter } from '1eurofilter';

import { MOTION_RATE, type MotionSample, type Tilt } from './MotionSource';

// A One Euro filter: heavy smoothing at rest, next to none in a sweep. docs/performance.md has
// what these numbers give on real phones' traces.
const MIN_CUTOFF_HZ = 0.6;
const BETA = 6;
const SPEED_CUTOFF_HZ = 1;

export function createSmoother(): (sample: MotionSample) => Tilt {
  const axis = () => new OneEuroFilter(MOTION_RATE, MIN_CUTOFF_HZ, BETA, SPEED_CUTOFF_HZ);
  const across = axis();
  const along = axis();
  return ({ x, y, seconds }) => ({ x: across.filter(x, seconds), y: along.filter(y, seconds) });
}
