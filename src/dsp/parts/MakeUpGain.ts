import { SILENT_ENERGY } from './block';
import { atMost, FRAME_SECONDS } from './math';
import { Ramp } from './Ramp';

// Slow enough not to follow the waveform of a bass note, quick enough to follow a wrist.
const LISTEN_SECONDS: f32 = 0.03;
const FOLLOW_SECONDS: f32 = 0.015;

/**
 * Gives back the loudness that a narrow filter takes, up to a limit, but never makes the output
 * louder than the input. No fixed gain can do that for both noise and a tone at the filter's centre.
 */
export class MakeUpGain {
  readonly gain: Ramp = new Ramp();
  private before: f32 = 0;
  private after: f32 = 0;

  reset(): void {
    this.before = 0;
    this.after = 0;
    this.gain.to = 1;
  }

  /** Takes one block's summed squares from each side of the filter. */
  listen(energyIn: f32, energyOut: f32): void {
    this.before += energyIn;
    this.after += energyOut;
  }

  advance(limit: f32, frames: i32): void {
    const seconds = f32(frames) * FRAME_SECONDS;
    const kept: f32 = 1 - seconds / LISTEN_SECONDS;
    this.before = this.before * kept + SILENT_ENERGY;
    this.after = this.after * kept + SILENT_ENERGY;

    const wanted = atMost(Mathf.sqrt(this.before / this.after), limit);
    const gain = this.gain.to;
    this.gain.moveTo(gain + (wanted - gain) * (seconds / FOLLOW_SECONDS), frames);
  }
}
