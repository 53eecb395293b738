import { SAMPLE_RATE } from '../protocol';

export const FRAME_SECONDS: f32 = 1 / f32(SAMPLE_RATE);

// Plain comparisons: WebAssembly's own float min and max carry NaN checks into the C build.

export function atMost(value: f32, limit: f32): f32 {
  return value < limit ? value : limit;
}

export function atLeast(value: f32, limit: f32): f32 {
  return value > limit ? value : limit;
}

export function clamp(value: f32, low: f32, high: f32): f32 {
  return atMost(atLeast(value, low), high);
}

export function magnitude(value: f32): f32 {
  return atLeast(value, -value);
}

export function pitchRatio(semitones: f32): f32 {
  return Mathf.exp2(semitones / 12);
}

/** The share of the gap that a one-pole low-pass at this cutoff closes each frame. */
export function onePoleRate(hertz: f32): f32 {
  return 1 - Mathf.exp(-Mathf.PI * 2 * FRAME_SECONDS * hertz);
}
