import { BandTuning } from '../parts/BandTuning';
import { DENORMAL_GUARD } from '../parts/block';
import { provenArray, provenFrames } from '../parts/bounds';
import { MakeUpGain, RecentEnergy } from '../parts/MakeUpGain';
import { clamp } from '../parts/math';

const LOWEST_HZ: f32 = 20;
const HIGHEST_HZ: f32 = 18000;

// Q of each two-pole stage: 0.5 with no resonance, 11 at full.
const WIDEST_Q: f32 = 0.5;
const Q_DOUBLINGS: f32 = 4.5;

// Even the widest band takes about this much from a saw.
const WIDEST_MAKE_UP: f32 = 1.4;

export class BandPassSettings {
  q: f32 = WIDEST_Q;
  /** What narrowing the band takes from noise, and from a note whose harmonics all miss it. */
  lossOfNoise: f32 = 1;
  lossBetweenHarmonics: f32 = 1;

  setResonance(resonance: f32): void {
    const doublings = resonance * Q_DOUBLINGS;
    this.q = WIDEST_Q * Mathf.exp2(doublings);
    this.lossOfNoise = Mathf.sqrt(this.q / WIDEST_Q);
    this.lossBetweenHarmonics = Mathf.exp2(doublings * 1.25);
  }
}

/** The voice's four-pole filter: two like band-pass stages in series. */
export class BandPass {
  /** For the caller to apply to what `render` leaves. */
  readonly makeUp: MakeUpGain = new MakeUpGain();
  private readonly tuning: BandTuning = new BandTuning();
  private readonly halfWay: RecentEnergy = new RecentEnergy();
  private band1: f32 = 0;
  private low1: f32 = 0;
  private band2: f32 = 0;
  private low2: f32 = 0;

  constructor(private readonly settings: BandPassSettings) {}

  restart(): void {
    this.band1 = this.low1 = this.band2 = this.low2 = this.halfWay.sum = 0;
    this.makeUp.reset();
  }

  tune(hertz: f32, frames: i32): void {
    this.tuning.moveTo(clamp(hertz, LOWEST_HZ, HIGHEST_HZ), this.settings.q, 1, frames);
  }

  render(block: StaticArray<f32>, frames: i32): void {
    const tuning = this.tuning;
    const gainStep = tuning.gain.step;
    const keepStep = tuning.keep.step;
    const coupleStep = tuning.couple.step;
    const leakStep = tuning.leak.step;
    let gain = tuning.gain.from;
    let keep = tuning.keep.from;
    let couple = tuning.couple.from;
    let leak = tuning.leak.from;
    let band1 = this.band1 + DENORMAL_GUARD;
    let low1 = this.low1;
    let band2 = this.band2 + DENORMAL_GUARD;
    let low2 = this.low2;
    let energyIn: f32 = 0;
    let energyBetween: f32 = 0;
    let energyOut: f32 = 0;

    block = provenArray(block);
    for (let i = 0; i < provenFrames(frames); i++) {
      gain += gainStep;
      keep += keepStep;
      couple += coupleStep;
      leak += leakStep;

      const input = block[i];
      const drive1 = gain * input - low1;
      const next1 = keep * band1 + couple * drive1;
      low1 = low1 + couple * band1 + leak * drive1;

      const between = band1 + next1;
      const drive2 = gain * between - low2;
      const next2 = keep * band2 + couple * drive2;
      low2 = low2 + couple * band2 + leak * drive2;

      const output = band2 + next2;
      band1 = next1;
      band2 = next2;
      energyIn += input * input;
      energyBetween += between * between;
      energyOut += output * output;
      block[i] = output;
    }

    this.band1 = band1;
    this.low1 = low1;
    this.band2 = band2;
    this.low2 = low2;
    this.makeUp.listen(energyIn, energyOut, frames);
    this.makeUp.advance(WIDEST_MAKE_UP * this.lossToResonance(energyBetween, frames), frames);
  }

  /** The stages are alike, so what one takes from the nearest harmonic's energy, both take from its level. */
  private lossToResonance(energyBetween: f32, frames: i32): f32 {
    const loss = this.halfWay.add(energyBetween, frames) / this.makeUp.after.sum;
    return clamp(
      loss / WIDEST_MAKE_UP,
      this.settings.lossOfNoise,
      this.settings.lossBetweenHarmonics,
    );
  }
}
