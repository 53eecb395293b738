import { SAMPLE_RATE } from '../protocol';
import { BLOCK_FRAMES, newBlock } from './block';
import { crossfade } from './crossfade';
import { DelayLine, TICKS_PER_FRAME } from './DelayLine';
import { EchoGains } from './EchoGains';

// A block is read before it is written, at up to double speed, so the tap keeps two blocks behind.
const NEAREST = (2 * BLOCK_FRAMES + 2) * TICKS_PER_FRAME;

// Under 30 ms a delay is a comb or a flanger, and sliding is its sound. A longer one would bend
// the pitch wildly, so it fades over to the new time instead.
const LONGEST_SLIDING = ((SAMPLE_RATE * 30) / 1000) * TICKS_PER_FRAME;
const SLIDE_FRAMES = 256;
const FASTEST_SLIDE = TICKS_PER_FRAME / 4;
const TIME_FADE_FRAMES = 2048;

const fading = newBlock();

export function secondsToTicks(seconds: f32): i32 {
  return i32(seconds * f32(SAMPLE_RATE * TICKS_PER_FRAME));
}

/** Where a delay line is read. It moves without clicks, by sliding or by fading to a new place. */
export class DelayTap {
  distance: i32 = NEAREST;
  private drift: i32 = 0;
  private oldDistance: i32 = NEAREST;
  private fadeFrames: i32 = 1;
  private fadeLeft: i32 = 0;

  constructor(private readonly line: DelayLine) {}

  isFading(): boolean {
    return this.fadeLeft > 0;
  }

  /** Only for a silent line. */
  jumpTo(distance: i32): void {
    this.distance = distance;
    this.drift = 0;
    this.fadeLeft = 0;
  }

  fadeTo(distance: i32, frames: i32): void {
    this.oldDistance = this.distance;
    this.distance = distance;
    this.fadeFrames = frames;
    this.fadeLeft = frames;
  }

  /** Reads at `ratio` times the written speed, and so at that ratio of pitch. */
  runAt(ratio: f32): void {
    const nearest = this.isFading() ? min(this.distance, this.oldDistance) : this.distance;
    const drift = TICKS_PER_FRAME - i32(ratio * f32(TICKS_PER_FRAME) + 0.5);
    this.drift = nearest < NEAREST ? max(drift, 0) : drift;
  }

  follow(target: i32): void {
    const gap = target - this.distance;
    this.drift = 0;
    if (gap === 0 || this.isFading()) return;
    if (max(target, this.distance) > LONGEST_SLIDING) this.fadeTo(target, TIME_FADE_FRAMES);
    else this.drift = min(max(gap / SLIDE_FRAMES, -FASTEST_SLIDE), FASTEST_SLIDE);
  }

  read(out: StaticArray<f32>, frames: i32): void {
    this.line.read(out, this.distance, this.drift, frames);
    this.distance += this.drift * frames;
    if (!this.isFading()) return;

    const count = min(frames, this.fadeLeft);
    const step: f32 = 1 / f32(this.fadeFrames);
    this.line.read(fading, this.oldDistance, this.drift, count);
    crossfade(out, fading, f32(this.fadeLeft) * step, -step, count);
    this.oldDistance += this.drift * count;
    this.fadeLeft -= count;
  }

  /** Empties the line once the tap has passed all its sound, or it is muted and no longer `fed`. */
  forgetUnheard(gains: EchoGains, fed: boolean): void {
    const furthest = this.isFading() ? max(this.distance, this.oldDistance) : this.distance;
    const muted = gains.mix.wet.restsAt(0);
    if ((muted && !fed) || !this.line.hasSoundWithin(furthest)) this.line.forget();
  }
}
