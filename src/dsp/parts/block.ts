import { atLeast } from './math';

/** The longest block: 0.73 ms, which is also the longest that a command waits. */
export const BLOCK_FRAMES = 32;

/** A block whose summed squares fall below this (−110 dB or less) counts as silence. */
export const SILENT_ENERGY: f32 = 1e-11;

/**
 * Added to every feedback path, since WebAssembly can't flush denormals and they are slow.
 * It is −240 dB, and its square is still a normal number.
 */
export const DENORMAL_GUARD: f32 = 1e-12;

export function newBlock(): StaticArray<f32> {
  return new StaticArray<f32>(BLOCK_FRAMES);
}

export function clear(block: StaticArray<f32>): void {
  memory.fill(changetype<usize>(block), 0, BLOCK_FRAMES * 4);
}

/** Mixes `other` into `block`; its share starts at `share` and moves by `step` each frame. */
export function crossfade(
  block: StaticArray<f32>,
  other: StaticArray<f32>,
  share: f32,
  step: f32,
  frames: i32,
): void {
  for (let i = 0; i < frames; i++) {
    share += step;
    const sample = block[i];
    block[i] = sample + (other[i] - sample) * share;
  }
}

export function peakOf(samples: StaticArray<f32>, count: i32): f32 {
  let square: f32 = 0;
  for (let i = 0; i < count; i++) {
    const sample = samples[i];
    square = atLeast(sample * sample, square);
  }
  return Mathf.sqrt(square);
}
