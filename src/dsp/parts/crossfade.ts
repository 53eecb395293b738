import { provenArray, provenFrames } from './bounds';

/** Mixes `other` into `block`; its share starts at `share` and moves by `step` each frame. */
export function crossfade(
  block: StaticArray<f32>,
  other: StaticArray<f32>,
  share: f32,
  step: f32,
  frames: i32,
): void {
  block = provenArray(block);
  other = provenArray(other);
  for (let i = 0; i < provenFrames(frames); i++) {
    share += step;
    const sample = block[i];
    block[i] = sample + (other[i] - sample) * share;
  }
}
