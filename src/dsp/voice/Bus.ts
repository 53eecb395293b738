import { Ramp } from '../parts/Ramp';

/** Sums the oscillators and the noise for one route: to the filter, or straight to the amp. */
export class Bus {
  readonly oscA: Ramp = new Ramp();
  readonly oscB: Ramp = new Ramp();
  readonly noise: Ramp = new Ramp();

  isSilent(): boolean {
    return this.oscA.restsAt(0) && this.oscB.restsAt(0) && this.noise.restsAt(0);
  }

  addTo(
    out: StaticArray<f32>,
    oscA: StaticArray<f32>,
    oscB: StaticArray<f32>,
    noise: StaticArray<f32>,
    frames: i32,
  ): void {
    if (this.isSilent()) return;
    const stepA = this.oscA.step;
    const stepB = this.oscB.step;
    const stepNoise = this.noise.step;
    let gainA = this.oscA.from;
    let gainB = this.oscB.from;
    let gainNoise = this.noise.from;
    for (let i = 0; i < frames; i++) {
      gainA += stepA;
      gainB += stepB;
      gainNoise += stepNoise;
      out[i] += oscA[i] * gainA + oscB[i] * gainB + noise[i] * gainNoise;
    }
  }
}
