import { FRAME_SECONDS } from './math';
import { Ramp } from './Ramp';

/**
 * Coefficients of a two-pole band-pass: a trapezoidal state-variable filter, which stays stable
 * however fast it is swept. Each frame:
 *
 *   drive = gain × input − low
 *   next = keep × band + couple × drive
 *   low += couple × band + leak × drive
 *   output = band + next, which is 0 dB at the centre
 */
export class BandTuning {
  readonly gain: Ramp = new Ramp();
  readonly keep: Ramp = new Ramp();
  readonly couple: Ramp = new Ramp();
  readonly leak: Ramp = new Ramp();

  moveTo(hertz: f32, q: f32, level: f32, frames: i32): void {
    const warped = Mathf.tan(Mathf.PI * FRAME_SECONDS * hertz);
    const damping: f32 = 1 / q;
    const scale: f32 = 2 / (1 + warped * (warped + damping));
    this.gain.moveTo((level * damping) / 2, frames);
    this.keep.moveTo(scale - 1, frames);
    this.couple.moveTo(scale * warped, frames);
    this.leak.moveTo(scale * warped * warped, frames);
  }
}
