import { Ramp } from './Ramp';

/** The two gains of an effect's mix, at equal power so that the mix doesn't change the loudness. */
export class DryWet {
  readonly dry: Ramp = new Ramp();
  readonly wet: Ramp = new Ramp();

  moveTo(mix: f32, frames: i32): void {
    const rest: f32 = 1 - mix;
    const length = Mathf.sqrt(mix * mix + rest * rest);
    this.dry.moveTo(rest / length, frames);
    this.wet.moveTo(mix / length, frames);
  }
}
