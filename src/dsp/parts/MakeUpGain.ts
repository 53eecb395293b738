import { SILENT_ENERGY } from './block';
import { atLeast, atMost, FRAME_SECONDS } from './math';
import { Ramp } from './Ramp';

// Slow enough not to follow the waveform of a bass note, quick enough to follow a wrist.
const LISTEN_SECONDS: f32 = 0.03;
const FOLLOW_SECONDS: f32 = 0.015;

// A block at a sine's crest has twice the mean energy. One with more than this is a burst.
const BURST_ENERGY: f32 = 3;
const DUCK_SECONDS: f32 = 0.0025;

/** The summed squares of the last few hundredths of a second. */
export class RecentEnergy {
  sum: f32 = 0;

  add(energy: f32, frames: i32): f32 {
    this.sum = this.sum * (1 - shareOfRecent(frames)) + energy + SILENT_ENERGY;
    return this.sum;
  }
}

function shareOfRecent(frames: i32): f32 {
  return f32(frames) * (FRAME_SECONDS / LISTEN_SECONDS);
}

/**
 * Gives back the loudness that a narrow filter takes, up to a limit, but never makes the output
 * louder than the input. No fixed gain can do that for both noise and a tone at the filter's centre.
 */
export class MakeUpGain {
  readonly gain: Ramp = new Ramp();
  readonly after: RecentEnergy = new RecentEnergy();
  private readonly before: RecentEnergy = new RecentEnergy();
  private withoutBurst: f32 = 1;

  reset(): void {
    this.before.sum = this.after.sum = SILENT_ENERGY;
    this.gain.to = this.withoutBurst = 1;
  }

  /** Takes one block's summed squares from each side of the filter. */
  listen(energyIn: f32, energyOut: f32, frames: i32): void {
    const usual = this.before.add(energyIn, frames) * shareOfRecent(frames);
    this.after.add(energyOut, frames);
    this.withoutBurst = atLeast(
      Mathf.sqrt((BURST_ENERGY * usual) / (energyOut + SILENT_ENERGY)),
      1,
    );
  }

  advance(limit: f32, frames: i32): void {
    const wanted = atMost(Mathf.sqrt(this.before.sum / this.after.sum), limit);
    const gain = this.gain.to;
    const seconds = f32(frames) * FRAME_SECONDS;
    const excess = atLeast(gain - this.withoutBurst, 0);
    this.gain.moveTo(
      gain + ((wanted - gain) / FOLLOW_SECONDS - excess / DUCK_SECONDS) * seconds,
      frames,
    );
  }
}
