import { clear } from '../parts/block';
import { Stage, Status, VOICE_COUNT, VoiceStatus } from '../protocol';
import { Voice } from './Voice';
import { VoiceSettings } from './VoiceSettings';

/** How much it costs to take a voice: idle ones go first, then released ones. */
function claim(voice: Voice): i32 {
  if (voice.held) return 2;
  return i32(voice.stage() !== Stage.Idle);
}

/** The five voices and their allocation. */
export class VoicePool {
  private readonly settings: VoiceSettings = new VoiceSettings();
  private readonly voices: StaticArray<Voice> = new StaticArray<Voice>(VOICE_COUNT);
  private notesStarted: f64 = 0;
  private sounding: boolean = false;

  constructor() {
    for (let id = 0; id < VOICE_COUNT; id++) this.voices[id] = new Voice(this.settings);
  }

  isSounding(): boolean {
    return this.sounding;
  }

  start(key: i32, note: i32, velocity: f32, now: f64): void {
    let chosen = this.voices[0];
    for (let id = 1; id < VOICE_COUNT; id++) {
      const voice = this.voices[id];
      const difference = claim(voice) - claim(chosen);
      if (difference < 0 || (difference === 0 && voice.serial < chosen.serial)) chosen = voice;
    }
    chosen.key = key;
    chosen.startedAt = now;
    chosen.serial = ++this.notesStarted;
    chosen.start(note, velocity);
    this.sounding = true;
  }

  release(key: i32): void {
    for (let id = 0; id < VOICE_COUNT; id++) {
      const voice = this.voices[id];
      if (voice.held && voice.key === key) voice.release();
    }
  }

  readParams(frames: i32): void {
    this.settings.read(frames);
  }

  render(out: StaticArray<f32>, frames: i32): void {
    clear(out);
    this.sounding = false;
    for (let id = 0; id < VOICE_COUNT; id++) {
      const voice = this.voices[id];
      if (!voice.isSounding()) continue;
      voice.addTo(out, frames);
      this.sounding = true;
    }
  }

  report(status: StaticArray<f64>): void {
    for (let id = 0; id < VOICE_COUNT; id++) {
      const voice = this.voices[id];
      const at = Status.Voices + id * VoiceStatus.Length;
      status[at + VoiceStatus.Note] = f64(voice.tone.note);
      status[at + VoiceStatus.Stage] = f64(voice.stage());
      status[at + VoiceStatus.StartedAt] = voice.startedAt;
      status[at + VoiceStatus.Held] = f64(voice.held);
    }
  }
}
