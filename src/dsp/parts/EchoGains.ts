import { DryWet } from './DryWet';
import { Ramp } from './Ramp';

/** The gains around a delay line. */
export class EchoGains {
  readonly send: Ramp = new Ramp();
  readonly feedback: Ramp = new Ramp();
  readonly mix: DryWet = new DryWet();

  moveTo(feedback: f32, mix: f32, frames: i32): void {
    // All the repeats together carry the input's energy, so high feedback rings longer, not louder.
    this.send.moveTo(Mathf.sqrt(1 - feedback * feedback), frames);
    this.feedback.moveTo(feedback, frames);
    this.mix.moveTo(mix, frames);
  }
}
