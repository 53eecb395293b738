import { BitCrusher } from './BitCrusher';
import { Formant } from './Formant';
import { Master } from './Master';
import { PitchedDelay } from './PitchedDelay';
import { Reverb } from './Reverb';

/** formant → pitched delay → reverb → bit depth → volume and limiter */
export class EffectsRig {
  private readonly formant: Formant = new Formant();
  private readonly delay: PitchedDelay = new PitchedDelay();
  private readonly reverb: Reverb = new Reverb();
  private readonly crusher: BitCrusher = new BitCrusher();
  private readonly master: Master = new Master();

  isRinging(): boolean {
    return this.delay.isRinging() || this.reverb.isRinging();
  }

  readParams(frames: i32): void {
    this.formant.readParams(frames);
    this.delay.readParams(frames);
    this.reverb.readParams(frames);
    this.master.readParams(frames);
  }

  /** `fed` says whether any voice is still sounding. */
  render(mono: StaticArray<f32>, stereo: StaticArray<f32>, fed: boolean, frames: i32): void {
    this.formant.render(mono, frames);
    // Both keep listening at a mix of 0, so that a tilt brings in a tail that is already there.
    this.delay.render(mono, fed, frames);
    this.reverb.render(mono, stereo, fed || this.delay.isRinging(), frames);
    this.crusher.render(stereo, frames);
    this.master.render(stereo, frames);
  }
}
