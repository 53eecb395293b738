import { param } from '../params';
import { provenArray, provenFrames } from '../parts/bounds';
import { Ramp } from '../parts/Ramp';
import { Param } from '../protocol';

// The noise is a linear congruential generator with a fixed seed, so a score always sounds the same.
const MULTIPLIER = 1664525;
const INCREMENT = 1013904223;
const FULL_SCALE: f32 = 2147483648;

/** One source's level on each route. A change of route is a crossfade between the two. */
class Send {
  readonly filter: Ramp = new Ramp();
  readonly amp: Ramp = new Ramp();

  read(level: Param, route: Param, frames: i32): void {
    const direct = param(level) * param(route);
    this.filter.moveTo(param(level) - direct, frames);
    this.amp.moveTo(direct, frames);
  }
}

export class Mixer {
  private readonly oscA: Send = new Send();
  private readonly oscB: Send = new Send();
  private readonly noise: Send = new Send();
  private seed: i32 = 1;

  read(frames: i32): void {
    this.oscA.read(Param.OscALevel, Param.OscARoute, frames);
    this.oscB.read(Param.OscBLevel, Param.OscBRoute, frames);
    this.noise.read(Param.NoiseLevel, Param.NoiseRoute, frames);
  }

  /** Takes the two oscillators, and leaves the filter's input in `first` and the rest in `second`. */
  route(first: StaticArray<f32>, second: StaticArray<f32>, frames: i32): void {
    const aFilterStep = this.oscA.filter.step;
    const bFilterStep = this.oscB.filter.step;
    const noiseFilterStep = this.noise.filter.step;
    const aAmpStep = this.oscA.amp.step;
    const bAmpStep = this.oscB.amp.step;
    const noiseAmpStep = this.noise.amp.step;
    let aFilter = this.oscA.filter.from;
    let bFilter = this.oscB.filter.from;
    let noiseFilter = this.noise.filter.from;
    let aAmp = this.oscA.amp.from;
    let bAmp = this.oscB.amp.from;
    let noiseAmp = this.noise.amp.from;
    let seed = this.seed;

    first = provenArray(first);
    second = provenArray(second);
    for (let i = 0; i < provenFrames(frames); i++) {
      aFilter += aFilterStep;
      bFilter += bFilterStep;
      noiseFilter += noiseFilterStep;
      aAmp += aAmpStep;
      bAmp += bAmpStep;
      noiseAmp += noiseAmpStep;
      seed = seed * MULTIPLIER + INCREMENT;
      const a = first[i];
      const b = second[i];
      const noise = f32(seed) / FULL_SCALE;
      first[i] = a * aFilter + b * bFilter + noise * noiseFilter;
      second[i] = a * aAmp + b * bAmp + noise * noiseAmp;
    }
    this.seed = seed;
  }
}
