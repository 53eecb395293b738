import { param } from '../params';
import { provenArray, provenFrames } from '../parts/bounds';
import { atLeast, FRAME_SECONDS } from '../parts/math';
import { CHANNELS, Param, SAMPLE_RATE } from '../protocol';

const FULL_DEPTH: f32 = 16;

// Full scale is held for longer than a bass note's cycle, so a steady tone keeps steady steps.
const HOLD_FRAMES = SAMPLE_RATE / 25;
const STILL_AT_PEAK: f32 = 0.9;
const RELEASE_SECONDS: f32 = 0.03;

// Under −100 dB there is nothing to crush, and the lowest step must not turn it into a hum.
const SILENT_PEAK: f32 = 1e-5;

// Adding and removing 1.5 × 2²³ rounds a float to a whole number, with no call into the C library.
const ROUNDER: f32 = 12582912;

function peakOf(stereo: StaticArray<f32>, frames: i32): f32 {
  const samples = provenArray(stereo);
  let square: f32 = 0;
  for (let i = 0; i < provenFrames(frames) * CHANNELS; i++) {
    const sample = samples[i];
    square = atLeast(sample * sample, square);
  }
  return Mathf.sqrt(square);
}

/**
 * Rounds to 2^bits levels. Full scale follows the sound's own peak, so every depth is audible,
 * and one bit is neither silent nor deafening, however loud the patch is.
 */
export class BitCrusher {
  private fullScale: f32 = 0;
  private holdLeft: i32 = 0;

  render(stereo: StaticArray<f32>, frames: i32): void {
    const bits = param(Param.BitDepth);
    if (bits >= FULL_DEPTH) {
      this.fullScale = 0;
      return;
    }
    const peak = peakOf(stereo, frames);
    this.followPeak(peak, frames);
    if (peak < SILENT_PEAK) return;

    const step = this.fullScale * 1.001 * Mathf.exp2(1 - bits);
    const perStep: f32 = 1 / step;
    stereo = provenArray(stereo);
    for (let i = 0; i < provenFrames(frames) * CHANNELS; i++) {
      const level = stereo[i] * perStep - 0.5 + ROUNDER - ROUNDER;
      stereo[i] = (level + 0.5) * step;
    }
  }

  private followPeak(peak: f32, frames: i32): void {
    if (peak >= this.fullScale * STILL_AT_PEAK) this.holdLeft = HOLD_FRAMES;
    else if (this.holdLeft > 0) this.holdLeft -= frames;
    else this.fullScale *= 1 - (f32(frames) * FRAME_SECONDS) / RELEASE_SECONDS;
    this.fullScale = atLeast(atLeast(this.fullScale, peak), SILENT_PEAK);
  }
}
