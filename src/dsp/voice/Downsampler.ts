import { provenArray, provenFrames } from '../parts/bounds';
import { atMost } from '../parts/math';

/** Sample and hold. The factor may be fractional, so that it sweeps smoothly. */
export class Downsampler {
  private held: f32 = 0;
  private framesLeft: f32 = 0;

  /** A note is sampled on its first frame, so it starts on time. */
  restart(): void {
    this.framesLeft = 0;
  }

  render(block: StaticArray<f32>, factor: f32, frames: i32): void {
    if (factor === 1) {
      this.restart();
      return;
    }
    let held = this.held;
    let framesLeft = atMost(this.framesLeft, factor);
    block = provenArray(block);
    for (let i = 0; i < provenFrames(frames); i++) {
      if (framesLeft < 1) {
        framesLeft += factor;
        held = block[i];
      }
      framesLeft -= 1;
      block[i] = held;
    }
    this.held = held;
    this.framesLeft = framesLeft;
  }
}
