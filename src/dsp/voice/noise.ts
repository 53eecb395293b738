// A linear congruential generator with a fixed seed: the same score always gives the same samples.
const MULTIPLIER = 1664525;
const INCREMENT = 1013904223;
const FULL_SCALE: f32 = 2147483648;

let seed = 1;

export function renderNoise(out: StaticArray<f32>, frames: i32): void {
  let state = seed;
  for (let i = 0; i < frames; i++) {
    state = state * MULTIPLIER + INCREMENT;
    out[i] = f32(state) / FULL_SCALE;
  }
  seed = state;
}
