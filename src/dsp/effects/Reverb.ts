import { param } from '../params';
import { clear, DENORMAL_GUARD, SILENT_ENERGY } from '../parts/block';
import { provenArray, provenFrames } from '../parts/bounds';
import { fractionOf, TICK_BITS, TICKS_PER_FRAME } from '../parts/DelayLine';
import { DryWet } from '../parts/DryWet';
import { onePoleRate } from '../parts/math';
import { Ramp } from '../parts/Ramp';
import { Param } from '../protocol';

// Dattorro's plate, with his lengths scaled to 44.1 kHz: four diffusers feed a figure-of-eight
// tank. Every delay is a stretch of one ring, written at its start and read further along as the
// head moves backwards. Each constant is where a stretch starts; the number is the length before it.
const DIFFUSER_1 = 0;
const DIFFUSER_2 = DIFFUSER_1 + 211;
const DIFFUSER_3 = DIFFUSER_2 + 160;
const DIFFUSER_4 = DIFFUSER_3 + 563;
const LEFT_ENTRY = DIFFUSER_4 + 411;
const LEFT_EARLY = LEFT_ENTRY + 997;
const LEFT_MIDDLE = LEFT_EARLY + 6600;
const LEFT_LATE = LEFT_MIDDLE + 2668;
const RIGHT_ENTRY = LEFT_LATE + 5513;
const RIGHT_EARLY = RIGHT_ENTRY + 1346;
const RIGHT_MIDDLE = RIGHT_EARLY + 6250;
const RIGHT_LATE = RIGHT_MIDDLE + 3937;
const RING_END = RIGHT_LATE + 4688;
const RING_MASK = (1 << 16) - 1;

// Size sets the time to fall by 60 dB, from 0.5 s to 12 s. Sound meets the decay gain every 0.18 s.
const SHORTEST_SECONDS: f32 = 0.5;
const SIZE_DOUBLINGS: f32 = 4.585;
const HALVINGS_PER_PASS_SECOND: f32 = 0.18 * 9.966;

// Damping lowers the tank's cutoff from 18 kHz to 560 Hz.
const BRIGHTEST_HZ: f32 = 18000;
const DAMPING_OCTAVES: f32 = 5;

// The tank's length sways by two cents' worth, which keeps a long tail from ringing like metal.
const SWAY_TICKS = 32 * TICKS_PER_FRAME;
const SWAY_STEP = TICKS_PER_FRAME / 900;

// Seven taps a side, which together are then about as loud as the dry sound.
const TAP_GAIN: f32 = 0.5;

const plate = new StaticArray<f32>(RING_MASK + 1);

function tap(ring: StaticArray<f32>, at: i32): f32 {
  return ring[at & RING_MASK];
}

function swayingTap(ring: StaticArray<f32>, end: i32, whole: i32, fraction: f32): f32 {
  const far = tap(ring, end - 1 - whole);
  return far + (tap(ring, end - 2 - whole) - far) * fraction;
}

function allPass(ring: StaticArray<f32>, start: i32, end: i32, gain: f32, input: f32): f32 {
  const delayed = tap(ring, end - 1);
  const written = input - delayed * gain;
  ring[start & RING_MASK] = written;
  return delayed + written * gain;
}

/** Mono in, stereo out. */
export class Reverb {
  private readonly send: Ramp = new Ramp();
  private readonly decay: Ramp = new Ramp();
  private readonly mix: DryWet = new DryWet();
  private brightness: f32 = 1;
  private head: i32 = 0;
  private sway: i32 = 0;
  private dampedLeft: f32 = 0;
  private dampedRight: f32 = 0;
  private framesToSilence: i32 = 0;

  isRinging(): boolean {
    return this.framesToSilence > 0;
  }

  readParams(frames: i32): void {
    const seconds = SHORTEST_SECONDS * Mathf.exp2(param(Param.ReverbSize) * SIZE_DOUBLINGS);
    const decay = Mathf.exp2(-HALVINGS_PER_PASS_SECOND / seconds);
    const cutoff = BRIGHTEST_HZ * Mathf.exp2(-param(Param.ReverbDamping) * DAMPING_OCTAVES);
    this.decay.moveTo(decay, frames);
    // A larger room rings longer, not louder.
    this.send.moveTo(TAP_GAIN * Mathf.sqrt(1 - decay * decay * decay), frames);
    this.brightness = onePoleRate(cutoff);
    this.mix.moveTo(param(Param.ReverbMix), frames);
  }

  render(input: StaticArray<f32>, stereo: StaticArray<f32>, fed: boolean, frames: i32): void {
    this.circulate(input, frames);
    this.pickUp(input, stereo, frames);
    this.head = (this.head - frames) & RING_MASK;
    if (!fed && this.isRinging() && this.mix.wet.restsAt(0)) this.forget();
  }

  /** So that a later rise of the mix brings no tail out of silence. */
  private forget(): void {
    clear(plate);
    this.dampedLeft = this.dampedRight = 0;
    this.framesToSilence = 0;
  }

  private circulate(input: StaticArray<f32>, frames: i32): void {
    const ring = provenArray(plate);
    const head = this.head;
    const brightness = this.brightness;
    const sendStep = this.send.step;
    const decayStep = this.decay.step;
    let send = this.send.from;
    let decay = this.decay.from;
    let sway = this.sway;
    let left = this.dampedLeft;
    let right = this.dampedRight;
    let energy: f32 = 0;

    input = provenArray(input);
    for (let i = 0; i < provenFrames(frames); i++) {
      const at = head - i;
      send += sendStep;
      decay += decayStep;
      sway = (sway + SWAY_STEP) & (2 * SWAY_TICKS - 1);
      const shortening = max(sway - SWAY_TICKS, SWAY_TICKS - sway);
      const whole = shortening >> TICK_BITS;
      const fraction = fractionOf(shortening);

      let fed = input[i] * send + DENORMAL_GUARD;
      fed = allPass(ring, at + DIFFUSER_1, at + DIFFUSER_2, 0.75, fed);
      fed = allPass(ring, at + DIFFUSER_2, at + DIFFUSER_3, 0.75, fed);
      fed = allPass(ring, at + DIFFUSER_3, at + DIFFUSER_4, 0.625, fed);
      fed = allPass(ring, at + DIFFUSER_4, at + LEFT_ENTRY, 0.625, fed);

      const intoLeft = fed + tap(ring, at + RING_END - 1) * decay;
      const intoRight = fed + tap(ring, at + RIGHT_ENTRY - 1) * decay;
      left += (swayingTap(ring, at + LEFT_MIDDLE, whole, fraction) - left) * brightness;
      right += (swayingTap(ring, at + RIGHT_MIDDLE, whole, fraction) - right) * brightness;

      const leftEarly = allPass(ring, at + LEFT_ENTRY, at + LEFT_EARLY, -0.7, intoLeft);
      const leftLate = allPass(ring, at + LEFT_MIDDLE, at + LEFT_LATE, 0.5, left * decay);
      const rightEarly = allPass(ring, at + RIGHT_ENTRY, at + RIGHT_EARLY, -0.7, intoRight);
      const rightLate = allPass(ring, at + RIGHT_MIDDLE, at + RIGHT_LATE, 0.5, right * decay);
      ring[(at + LEFT_EARLY) & RING_MASK] = leftEarly;
      ring[(at + LEFT_LATE) & RING_MASK] = leftLate;
      ring[(at + RIGHT_EARLY) & RING_MASK] = rightEarly;
      ring[(at + RIGHT_LATE) & RING_MASK] = rightLate;
      energy += intoLeft * intoLeft;
    }

    this.sway = sway;
    this.dampedLeft = left;
    this.dampedRight = right;
    this.framesToSilence =
      energy > SILENT_ENERGY ? RING_END : max(this.framesToSilence - frames, 0);
  }

  private pickUp(input: StaticArray<f32>, stereo: StaticArray<f32>, frames: i32): void {
    const ring = provenArray(plate);
    const head = this.head;
    const dryStep = this.mix.dry.step;
    const wetStep = this.mix.wet.step;
    let dry = this.mix.dry.from;
    let wet = this.mix.wet.from;

    input = provenArray(input);
    stereo = provenArray(stereo);
    for (let i = 0; i < provenFrames(frames); i++) {
      const at = head - i;
      dry += dryStep;
      wet += wetStep;
      const left =
        tap(ring, at + RIGHT_EARLY + 394) +
        tap(ring, at + RIGHT_EARLY + 4407) -
        tap(ring, at + RIGHT_MIDDLE + 2835) +
        tap(ring, at + RIGHT_LATE + 2958) -
        tap(ring, at + LEFT_EARLY + 2949) -
        tap(ring, at + LEFT_MIDDLE + 277) -
        tap(ring, at + LEFT_LATE + 1580);
      const right =
        tap(ring, at + LEFT_EARLY + 523) +
        tap(ring, at + LEFT_EARLY + 5375) -
        tap(ring, at + LEFT_MIDDLE + 1820) +
        tap(ring, at + LEFT_LATE + 3961) -
        tap(ring, at + RIGHT_EARLY + 3128) -
        tap(ring, at + RIGHT_MIDDLE + 496) -
        tap(ring, at + RIGHT_LATE + 179);
      const direct = input[i] * dry;
      stereo[i * 2] = direct + left * wet;
      stereo[i * 2 + 1] = direct + right * wet;
    }
  }
}
