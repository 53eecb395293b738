import { param } from '../params';
import { DENORMAL_GUARD, newBlock } from '../parts/block';
import { provenArray, provenFrames } from '../parts/bounds';
import { DelayLine, LONGEST_LINE, TICK_BITS } from '../parts/DelayLine';
import { DelayTap, secondsToTicks } from '../parts/DelayTap';
import { EchoGains } from '../parts/EchoGains';
import { onePoleRate, pitchRatio } from '../parts/math';
import { Param } from '../protocol';
import { findSplice } from './findSplice';

// How far a shifting tap strays from the set time (17 ms), and how long its splices last.
// Short times shrink both, to keep the tap behind the write position.
const WIDEST_STRAY_FRAMES = 768;

// Repeats that climb or sink out of the musical range fade away instead of aliasing or rumbling.
const LOW_PASS_RATE = onePoleRate(7000);
const HIGH_PASS_RATE = onePoleRate(25);

const echo = newBlock();

/** A delay whose tap runs fast or slow. The shift is inside the loop, so each repeat adds to it. */
export class PitchedDelay {
  private readonly line: DelayLine = new DelayLine(LONGEST_LINE);
  private readonly tap: DelayTap = new DelayTap(this.line);
  private readonly gains: EchoGains = new EchoGains();
  private smooth: f32 = 0;
  private rumble: f32 = 0;

  isRinging(): boolean {
    return this.line.isRinging();
  }

  readParams(frames: i32): void {
    this.gains.moveTo(param(Param.DelayFeedback), param(Param.DelayMix), frames);
  }

  render(block: StaticArray<f32>, fed: boolean, frames: i32): void {
    const target = secondsToTicks(param(Param.DelayTime));
    const semitones = param(Param.DelayPitch);
    if (!this.isRinging()) this.tap.jumpTo(target);
    if (semitones === 0) this.tap.follow(target);
    else this.shift(target >> TICK_BITS, semitones);

    this.tap.read(echo, frames);
    this.trimBand(echo, frames);
    this.line.circulate(block, echo, this.gains, frames);
    this.tap.forgetUnheard(this.gains, fed);
  }

  /** Lets the tap drift, and splices it back to the far side when it has strayed too far. */
  private shift(centre: i32, semitones: f32): void {
    const stray = min(centre / 3, WIDEST_STRAY_FRAMES);
    const heading = semitones > 0 ? -1 : 1;
    const distance = this.tap.distance >> TICK_BITS;
    const travelled = (distance - centre) * heading;
    if (!this.tap.isFading() && (travelled > stray || travelled < -2 * stray)) {
      const searchFrom = centre - heading * stray - stray / 2;
      const splice = findSplice(this.line, distance, searchFrom, stray);
      this.tap.fadeTo(this.tap.distance + ((splice - distance) << TICK_BITS), stray);
    }
    this.tap.runAt(pitchRatio(semitones));
  }

  private trimBand(block: StaticArray<f32>, frames: i32): void {
    let smooth = this.smooth;
    let rumble = this.rumble;
    block = provenArray(block);
    for (let i = 0; i < provenFrames(frames); i++) {
      smooth = smooth * (1 - LOW_PASS_RATE) + (block[i] + DENORMAL_GUARD) * LOW_PASS_RATE;
      rumble = rumble * (1 - HIGH_PASS_RATE) + smooth * HIGH_PASS_RATE;
      block[i] = smooth - rumble;
    }
    this.smooth = smooth;
    this.rumble = rumble;
  }
}
