import { param } from '../params';
import { newBlock } from '../parts/block';
import { provenAddress, provenArray, provenFrames } from '../parts/bounds';
import { crossfade } from '../parts/crossfade';
import { atLeast, atMost, FRAME_SECONDS, pitchRatio } from '../parts/math';
import { Ramp } from '../parts/Ramp';
import { Param, SAMPLE_RATE } from '../protocol';
import { bandUnder, POINT_BYTES, SILENT_BAND, TABLE_BITS, tableAddress } from './waveTables';

// The phase is a 32-bit integer that wraps once a cycle.
const PHASE_PER_CYCLE: f32 = 4294967296;
const FRACTION_BITS = 32 - TABLE_BITS;
const HIGHEST_HZ: f32 = 22000;

// A harmonic up to here folds back above 20 kHz, where nobody hears it.
const HIGHEST_HARMONIC_HZ: f32 = f32(SAMPLE_RATE - 20000);

// A sharp edge in the modulator would throw the carrier far past the sample rate.
const HIGHEST_MODULATOR_HZ: f32 = 3200;
const SAW_SLOPE_PER_HERTZ: f32 = 4;

const otherFamily = newBlock();
const otherBand = newBlock();

/**
 * Between 8 and 16, a float's low 20 bits are its fraction. That converts ±4 cycles to a phase
 * without the range checks that a cast brings.
 */
function cyclesToPhase(cycles: f32): i32 {
  return reinterpret<i32>(cycles + 12) << 12;
}

/** What all five voices share of one oscillator. */
export class OscillatorSettings {
  readonly family: Ramp = new Ramp();
  readonly morph: Ramp = new Ramp();
  /** How far the modulator pushes the phase, in cycles. Pushing the phase leaves the pitch true. */
  readonly fmDepth: Ramp = new Ramp();
  tuning: f32 = 1;

  read(family: Param, morph: Param, coarse: Param, fine: Param, frames: i32): void {
    this.family.moveTo(param(family), frames);
    this.morph.moveTo(param(morph), frames);
    this.tuning = pitchRatio(param(coarse) + param(fine) / 100);
  }
}

export class Oscillator {
  private hertz: f32 = 0;
  private phase: i32 = 0;
  private speed: i32 = 0;
  private lastSpeed: i32 = 0;
  private band: i32 = SILENT_BAND;
  private lastBand: i32 = SILENT_BAND;
  private modulatorBand: i32 = SILENT_BAND;
  private lastModulatorBand: i32 = SILENT_BAND;

  constructor(
    private readonly settings: OscillatorSettings,
    private readonly modulator: StaticArray<f32>,
  ) {}

  restart(): void {
    this.phase = 0;
  }

  /** `deviation` is the furthest that FM pushes the frequency, which limits the safe harmonics. */
  tune(noteHertz: f32, deviation: f32): void {
    const hertz = atMost(noteHertz * this.settings.tuning, HIGHEST_HZ);
    this.hertz = hertz;
    this.lastSpeed = this.speed;
    this.speed = i32(hertz * (PHASE_PER_CYCLE * FRAME_SECONDS));
    this.lastBand = this.band;
    this.band =
      hertz < HIGHEST_HZ ? bandUnder(HIGHEST_HARMONIC_HZ, hertz + deviation) : SILENT_BAND;
    this.lastModulatorBand = this.modulatorBand;
    this.modulatorBand = bandUnder(HIGHEST_MODULATOR_HZ, hertz);
  }

  /** The steepest slope of `renderAsModulator`'s wave, per second. */
  steepness(): f32 {
    const harmonics = atLeast(HIGHEST_MODULATOR_HZ - this.hertz, 0) * this.settings.morph.to;
    return Mathf.PI * 2 * this.hertz + SAW_SLOPE_PER_HERTZ * harmonics;
  }

  /** To be called before `render`, which moves the phase on. */
  renderAsModulator(out: StaticArray<f32>, frames: i32): void {
    this.readBands(out, this.lastModulatorBand, this.modulatorBand, frames);
  }

  render(out: StaticArray<f32>, frames: i32): void {
    this.phase = this.readBands(out, this.lastBand, this.band, frames);
  }

  private readBands(out: StaticArray<f32>, from: i32, to: i32, frames: i32): i32 {
    const endPhase = this.readBand(out, to, frames);
    if (from !== to) {
      this.readBand(otherBand, from, frames);
      crossfade(out, otherBand, 1, -1 / f32(frames), frames);
    }
    return endPhase;
  }

  private readBand(out: StaticArray<f32>, band: i32, frames: i32): i32 {
    const family = this.settings.family;
    const secondOnly = family.restsAt(1);
    const endPhase = this.readTable(out, tableAddress(band, i32(secondOnly)), frames);
    if (!secondOnly && !family.restsAt(0)) {
      this.readTable(otherFamily, tableAddress(band, 1), frames);
      crossfade(out, otherFamily, family.from, family.step, frames);
    }
    return endPhase;
  }

  private readTable(out: StaticArray<f32>, table: usize, frames: i32): i32 {
    const modulator = provenArray(this.modulator);
    const modulated = !this.settings.fmDepth.restsAt(0);
    const depthStep = this.settings.fmDepth.step;
    const morphStep = this.settings.morph.step;
    const speedStep = (this.speed - this.lastSpeed) / frames;
    let depth = this.settings.fmDepth.from;
    let morph = this.settings.morph.from;
    let speed = this.lastSpeed;
    let phase = this.phase;

    out = provenArray(out);
    for (let i = 0; i < provenFrames(frames); i++) {
      morph += morphStep;
      speed += speedStep;
      phase += speed;
      let at = phase;
      if (modulated) {
        depth += depthStep;
        at += cyclesToPhase(modulator[i] * depth);
      }
      // Four loads from one address, furthest first, share one bounds check in the C build.
      const point = provenAddress(table) + (at >>> FRACTION_BITS) * POINT_BYTES;
      const nextExtra = load<f32>(point, 12);
      const nextPlain = load<f32>(point, 8);
      const extra = load<f32>(point, 4);
      const plain = load<f32>(point, 0);
      const here = plain + extra * morph;
      const next = nextPlain + nextExtra * morph;
      const fraction = f32(at & ((1 << FRACTION_BITS) - 1)) / f32(1 << FRACTION_BITS);
      out[i] = here + (next - here) * fraction;
    }
    return phase;
  }
}
