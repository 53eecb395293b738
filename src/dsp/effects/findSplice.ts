import { SILENT_ENERGY } from '../parts/block';
import { DelayLine } from '../parts/DelayLine';

// The waveforms are compared at 48 points over 8 ms, first at every sixth place and then nearby.
const POINTS = 48;
const POINT_SPACING = 7;
const COARSE_STRIDE = 6;

const leaving = new StaticArray<f32>(POINTS);

/** Normalised cross-correlation with the audio that the tap is leaving. */
function likeness(line: DelayLine, place: i32): f32 {
  let product: f32 = 0;
  let energy = SILENT_ENERGY;
  for (let point = 0; point < POINTS; point++) {
    const sample = line.sampleAt(place + point * POINT_SPACING);
    product += sample * leaving[point];
    energy += sample * sample;
  }
  return product / Mathf.sqrt(energy);
}

function likeliest(line: DelayLine, first: i32, last: i32, stride: i32): i32 {
  let best = first;
  let bestLikeness = likeness(line, first);
  for (let place = first + stride; place <= last; place += stride) {
    const candidate = likeness(line, place);
    if (candidate > bestLikeness) {
      best = place;
      bestLikeness = candidate;
    }
  }
  return best;
}

/**
 * The place, within `span` frames of `first`, where the wave is in step with the one at `from`.
 * Splicing anywhere else would make the shifted note warble and go out of tune.
 */
export function findSplice(line: DelayLine, from: i32, first: i32, span: i32): i32 {
  for (let point = 0; point < POINTS; point++) {
    leaving[point] = line.sampleAt(from + point * POINT_SPACING);
  }
  const rough = likeliest(line, first, first + span, COARSE_STRIDE);
  return likeliest(line, rough - COARSE_STRIDE / 2, rough + COARSE_STRIDE / 2, 1);
}
