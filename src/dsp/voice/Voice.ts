import { param } from '../params';
import { clear, newBlock } from '../parts/block';
import { provenArray, provenFrames } from '../parts/bounds';
import { DelayLine } from '../parts/DelayLine';
import { DelayTap } from '../parts/DelayTap';
import { Param, SAMPLE_RATE, Stage } from '../protocol';
import { Downsampler } from './Downsampler';
import { Tone } from './Tone';
import { VoiceSettings } from './VoiceSettings';

const DELAY_CAPACITY = 1 << 16;

// A tap whose down and up arrive together, after a stall or while the device opens, is still heard.
const SHORTEST_TAP_FRAMES = SAMPLE_RATE / 20;

const block = newBlock();
const echo = newBlock();

/** tone → down-sampler → delay */
export class Voice {
  /** What the note answers to when it is released; its pitch may differ. */
  key: i32 = 0;
  held: boolean = false;
  startedAt: f64 = 0;
  /** Orders the notes of a chord, which share a frame. */
  serial: f64 = 0;
  tone: Tone;
  // A stolen note fades out here, so that the new one neither clicks nor waits.
  private spare: Tone;
  private framesToRelease: i32 = 0;
  private readonly downsampler: Downsampler = new Downsampler();
  private readonly line: DelayLine = new DelayLine(DELAY_CAPACITY);
  private readonly tap: DelayTap = new DelayTap(this.line);

  constructor(private readonly settings: VoiceSettings) {
    this.tone = new Tone(settings);
    this.spare = new Tone(settings);
  }

  stage(): Stage {
    return this.tone.ampEnvelope.stage;
  }

  isSounding(): boolean {
    return this.hasTone() || this.line.isRinging();
  }

  private hasTone(): boolean {
    return this.tone.isSounding() || this.spare.isSounding();
  }

  start(note: i32, velocity: f32): void {
    const old = this.tone;
    if (!old.isSounding()) this.downsampler.restart();
    if (old.gain.to > this.spare.gain.to) {
      old.fadeOut();
      this.tone = this.spare;
      this.spare = old;
    }
    this.tone.start(note, velocity);
    this.held = true;
    this.framesToRelease = 0;
  }

  release(): void {
    this.held = false;
    if (this.tone.hasBegun()) this.tone.release();
    else this.framesToRelease = SHORTEST_TAP_FRAMES;
  }

  addTo(out: StaticArray<f32>, frames: i32): void {
    const signal = provenArray(block);
    clear(signal);
    if (this.tone.isSounding()) this.tone.addTo(signal, frames);
    if (this.spare.isSounding()) this.spare.addTo(signal, frames);
    this.downsampler.render(signal, param(Param.Downsample), frames);

    if (this.line.isRinging()) this.tap.follow(this.settings.echoDistance);
    else this.tap.jumpTo(this.settings.echoDistance);
    this.tap.read(echo, frames);
    this.line.circulate(signal, echo, this.settings.echo, frames);
    out = provenArray(out);
    for (let i = 0; i < provenFrames(frames); i++) out[i] += signal[i];
    this.tap.forgetUnheard(this.settings.echo, this.hasTone());

    if (this.framesToRelease > 0) {
      this.framesToRelease -= frames;
      if (this.framesToRelease <= 0) this.tone.release();
    }
  }
}
