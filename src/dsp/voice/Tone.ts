import { param } from '../params';
import { newBlock } from '../parts/block';
import { provenArray, provenFrames } from '../parts/bounds';
import { atLeast, FRAME_SECONDS, pitchRatio } from '../parts/math';
import { Ramp } from '../parts/Ramp';
import { Param, Stage } from '../protocol';
import { BandPass } from './BandPass';
import { Envelope, fall } from './Envelope';
import { Oscillator } from './Oscillator';
import { VoiceSettings } from './VoiceSettings';

const A4 = 69;
const A4_HZ: f32 = 440;
const KEY_TRACKING_CENTRE = 60;

// Loud enough for a phone's speaker, with room for an ordinary chord under the limiter.
const VOICE_GAIN: f32 = 0.32;
const STOLEN_FADE_SECONDS: f32 = 0.006;

// Tones render one after another, so they share their scratch blocks.
const oscABlock = newBlock();
const oscBBlock = newBlock();

/** One note: oscillators and noise → filter, or around it → amp envelope. */
export class Tone {
  readonly ampEnvelope: Envelope;
  readonly gain: Ramp = new Ramp();
  note: i32 = 0;
  private readonly filterEnvelope: Envelope;
  private readonly oscA: Oscillator;
  private readonly oscB: Oscillator;
  private readonly filter: BandPass;
  private velocity: f32 = 0;
  private pitchEnvelope: f32 = 0;
  private presence: f32 = 0;
  private stolen: boolean = false;
  private begun: boolean = false;

  constructor(private readonly settings: VoiceSettings) {
    this.ampEnvelope = new Envelope(settings.ampEnvelope);
    this.filterEnvelope = new Envelope(settings.filterEnvelope);
    this.filter = new BandPass(settings.filter);
    this.oscA = new Oscillator(settings.oscA, oscBBlock);
    this.oscB = new Oscillator(settings.oscB, oscBBlock);
  }

  isSounding(): boolean {
    return this.ampEnvelope.stage !== Stage.Idle && this.presence > 0;
  }

  hasBegun(): boolean {
    return this.begun;
  }

  start(note: i32, velocity: f32): void {
    this.note = note;
    this.velocity = velocity;
    this.pitchEnvelope = 1;
    this.presence = 1;
    this.stolen = false;
    this.begun = false;
    this.gain.to = 0;
    this.ampEnvelope.start();
    this.filterEnvelope.start();
    this.oscA.restart();
    this.oscB.restart();
    this.filter.restart();
  }

  release(): void {
    this.ampEnvelope.release();
    this.filterEnvelope.release();
  }

  fadeOut(): void {
    this.stolen = true;
  }

  addTo(out: StaticArray<f32>, frames: i32): void {
    // The first block glides from this note's own start, not from wherever the last note ended.
    if (!this.begun) this.tune(frames);
    this.begun = true;
    this.advanceEnvelopes(frames);
    this.tune(frames);

    if (!this.settings.oscA.fmDepth.restsAt(0)) this.oscB.renderAsModulator(oscBBlock, frames);
    this.oscA.render(oscABlock, frames);
    this.oscB.render(oscBBlock, frames);
    this.settings.mixer.route(oscABlock, oscBBlock, frames);
    this.filter.render(oscABlock, frames);
    this.amplify(out, oscABlock, oscBBlock, frames);
  }

  private amplify(
    out: StaticArray<f32>,
    filtered: StaticArray<f32>,
    direct: StaticArray<f32>,
    frames: i32,
  ): void {
    const step = this.gain.step;
    const makeUpStep = this.filter.makeUp.gain.step;
    let gain = this.gain.from;
    let makeUp = this.filter.makeUp.gain.from;
    out = provenArray(out);
    filtered = provenArray(filtered);
    direct = provenArray(direct);
    for (let i = 0; i < provenFrames(frames); i++) {
      gain += step;
      makeUp += makeUpStep;
      out[i] += (filtered[i] * makeUp + direct[i]) * gain;
    }
  }

  private advanceEnvelopes(frames: i32): void {
    if (this.stolen) {
      const faded = (f32(frames) * FRAME_SECONDS) / STOLEN_FADE_SECONDS;
      this.presence = atLeast(this.presence - faded, 0);
    }
    this.pitchEnvelope = fall(this.pitchEnvelope, this.settings.pitchFallRate);
    this.filterEnvelope.advance();
    const level = this.ampEnvelope.advance();
    this.gain.moveTo(level * this.velocity * this.presence * VOICE_GAIN, frames);
  }

  private tune(frames: i32): void {
    const bend = param(Param.PitchEnvAmount) * this.pitchEnvelope;
    const hertz = A4_HZ * pitchRatio(f32(this.note - A4) + bend);
    this.oscB.tune(hertz, 0);
    this.oscA.tune(hertz, this.settings.oscA.fmDepth.to * this.oscB.steepness());

    const tracking = f32(this.note - KEY_TRACKING_CENTRE) * param(Param.FilterKeyTrack);
    const sweep = param(Param.FilterEnvAmount) * this.filterEnvelope.level * 12;
    const centre = param(Param.FilterFreq) * pitchRatio(tracking + sweep);
    this.filter.tune(centre, frames);
  }
}
