import { param } from '../params';
import { atLeast, atMost, FRAME_SECONDS } from '../parts/math';
import { ENVELOPE_UNDERSHOOT, Param, Stage } from '../protocol';

const OCTAVES_PER_FALL: f32 = Mathf.log2(ENVELOPE_UNDERSHOOT / (ENVELOPE_UNDERSHOOT + 1));

/** The factor by which a fall that lasts `seconds` shrinks in one block. */
export function fallRate(seconds: f32, frames: i32): f32 {
  return Mathf.exp2((OCTAVES_PER_FALL * f32(frames) * FRAME_SECONDS) / seconds);
}

/** One block along the exponential curve from 1 to exactly 0. */
export function fall(height: f32, rate: f32): f32 {
  return atLeast((height + ENVELOPE_UNDERSHOOT) * rate - ENVELOPE_UNDERSHOOT, 0);
}

export class EnvelopeSettings {
  attackStep: f32 = 0;
  decayRate: f32 = 0;
  sustain: f32 = 0;
  releaseRate: f32 = 0;

  /** Decay, sustain and release are the three parameters after `attack`. */
  read(attack: Param, frames: i32): void {
    this.attackStep = (f32(frames) * FRAME_SECONDS) / param(attack);
    this.decayRate = fallRate(param(attack + 1), frames);
    this.sustain = param(attack + 2);
    this.releaseRate = fallRate(param(attack + 3), frames);
  }
}

/** An ADSR that moves once a block. Its times and sustain may change at any point of a note. */
export class Envelope {
  stage: Stage = Stage.Idle;
  level: f32 = 0;
  private fallLeft: f32 = 0;
  private releasedFrom: f32 = 0;

  constructor(private readonly settings: EnvelopeSettings) {}

  start(): void {
    this.stage = Stage.Attack;
    this.level = 0;
    this.fallLeft = 1;
  }

  release(): void {
    this.stage = Stage.Release;
    this.releasedFrom = this.level;
    this.fallLeft = 1;
  }

  advance(): f32 {
    const settings = this.settings;
    if (this.stage === Stage.Attack) {
      this.level = atMost(this.level + settings.attackStep, 1);
      if (this.level === 1) this.stage = Stage.Decay;
    } else if (this.stage === Stage.Release) {
      this.fallLeft = fall(this.fallLeft, settings.releaseRate);
      this.level = this.releasedFrom * this.fallLeft;
      if (this.level === 0) this.stage = Stage.Idle;
    } else if (this.stage !== Stage.Idle) {
      this.fallLeft = fall(this.fallLeft, settings.decayRate);
      this.level = settings.sustain + (1 - settings.sustain) * this.fallLeft;
      if (this.fallLeft === 0) this.stage = Stage.Sustain;
    }
    return this.level;
  }
}
