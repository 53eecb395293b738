import { param } from '../params';
import { provenArray, provenFrames } from '../parts/bounds';
import { atLeast, FRAME_SECONDS, magnitude } from '../parts/math';
import { Ramp } from '../parts/Ramp';
import { Param } from '../protocol';

// Up to the knee the limiter does nothing. Above it, any level is bent under the ceiling.
const KNEE: f32 = 0.7;
const CEILING: f32 = 0.98;
const RELEASE_SECONDS: f32 = 0.25;
const RELEASE: f32 = 1 - FRAME_SECONDS / RELEASE_SECONDS;

function gainFor(peak: f32): f32 {
  const over = peak - KNEE;
  return (KNEE + ((CEILING - KNEE) * over) / (over + CEILING - KNEE)) / peak;
}

/** Master volume, then a limiter. It has no look-ahead, which would add lag. */
export class Master {
  private readonly volume: Ramp = new Ramp();
  private peak: f32 = KNEE;

  readParams(frames: i32): void {
    this.volume.moveTo(param(Param.MasterVolume), frames);
  }

  render(stereo: StaticArray<f32>, frames: i32): void {
    const step = this.volume.step;
    let volume = this.volume.from;
    let peak = this.peak;
    stereo = provenArray(stereo);
    for (let i = 0; i < provenFrames(frames); i++) {
      volume += step;
      const left = stereo[i * 2];
      const right = stereo[i * 2 + 1];
      peak = atLeast(peak * RELEASE, atLeast(magnitude(left), magnitude(right)) * volume);
      const gain = peak > KNEE ? volume * gainFor(peak) : volume;
      stereo[i * 2] = left * gain;
      stereo[i * 2 + 1] = right * gain;
    }
    this.peak = atLeast(peak, KNEE);
  }
}
