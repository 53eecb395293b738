import { clear, DENORMAL_GUARD, SILENT_ENERGY } from './block';
import { provenArray, provenFrames } from './bounds';
import { EchoGains } from './EchoGains';

// Distances along the line are fixed-point ticks, so that a moving read never loses precision.
export const TICK_BITS = 14;
export const TICKS_PER_FRAME = 1 << TICK_BITS;

export const LONGEST_LINE = 1 << 17;

// More than a pitch-shifting tap strays from its time.
const SOUND_MARGIN_FRAMES = 4096;

export function fractionOf(ticks: i32): f32 {
  return f32(ticks & (TICKS_PER_FRAME - 1)) / f32(TICKS_PER_FRAME);
}

/** A loop of recent audio, with feedback. */
export class DelayLine {
  private readonly samples: StaticArray<f32>;
  private readonly mask: i32;
  private head: i32 = 0;
  private ringing: boolean = false;
  private quietFrames: i32 = 0;

  /** `capacity` is in frames: a power of two, up to LONGEST_LINE. */
  constructor(capacity: i32) {
    this.samples = new StaticArray<f32>(capacity);
    this.mask = capacity - 1;
  }

  isRinging(): boolean {
    return this.ringing;
  }

  /** Whether sound was written within this many ticks. */
  hasSoundWithin(distance: i32): boolean {
    return this.quietFrames <= (distance >> TICK_BITS) + SOUND_MARGIN_FRAMES;
  }

  /** Once its sound can't be heard, so that no later change of time or mix brings an old note back. */
  forget(): void {
    if (this.ringing) clear(this.samples);
    this.ringing = false;
  }

  sampleAt(framesBack: i32): f32 {
    return this.samples[(this.head - framesBack) & this.mask];
  }

  /** Reads from `distance` ticks back, a distance that grows by `drift` ticks each frame. */
  read(out: StaticArray<f32>, distance: i32, drift: i32, frames: i32): void {
    const samples = provenArray(this.samples);
    const mask = this.mask & (LONGEST_LINE - 1);
    let position = (this.head << TICK_BITS) - distance;
    let index = position >>> TICK_BITS;
    let fraction = fractionOf(position);
    let early = samples[index & mask];

    out = provenArray(out);
    for (let i = 0; i < provenFrames(frames); i++) {
      const late = samples[++index & mask];
      out[i] = early + (late - early) * fraction;
      early = late;
      if (drift !== 0) {
        position += TICKS_PER_FRAME - drift;
        index = position >>> TICK_BITS;
        fraction = fractionOf(position);
        early = samples[index & mask];
      }
    }
  }

  /** Writes `block` and the fed-back `echo` to the line, and mixes the echo into `block`. */
  circulate(block: StaticArray<f32>, echo: StaticArray<f32>, gains: EchoGains, frames: i32): void {
    const samples = provenArray(this.samples);
    const mask = this.mask & (LONGEST_LINE - 1);
    const head = this.head;
    const sendStep = gains.send.step;
    const feedbackStep = gains.feedback.step;
    const dryStep = gains.mix.dry.step;
    const wetStep = gains.mix.wet.step;
    let send = gains.send.from;
    let feedback = gains.feedback.from;
    let dry = gains.mix.dry.from;
    let wet = gains.mix.wet.from;
    let energy: f32 = 0;

    block = provenArray(block);
    echo = provenArray(echo);
    for (let i = 0; i < provenFrames(frames); i++) {
      send += sendStep;
      feedback += feedbackStep;
      dry += dryStep;
      wet += wetStep;
      const input = block[i];
      const delayed = echo[i];
      const written = input * send + delayed * feedback + DENORMAL_GUARD;
      samples[(head + i) & mask] = written;
      energy += written * written;
      block[i] = input * dry + delayed * wet;
    }

    this.head = (head + frames) & mask;
    if (energy > SILENT_ENERGY) {
      this.ringing = true;
      this.quietFrames = 0;
    } else if (this.ringing) {
      this.quietFrames += frames;
    }
  }
}
