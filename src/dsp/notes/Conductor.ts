import {
  arpPeriodMs,
  Command,
  HOLDS_PER_WORD,
  NOTE_COUNT,
  NoteSource,
  Param,
  SAMPLE_RATE,
  Status,
} from '../protocol';
import { VoicePool } from '../voice/VoicePool';
import { ActiveNotes } from './ActiveNotes';
import { Arpeggiator } from './Arpeggiator';
import { Timeline } from './Clock';
import { NoteRouter } from './NoteRouter';
import { ScaleLock } from './ScaleLock';
import { Sequencer } from './Sequencer';

/** keys and sequencer → arp → scale lock → voices, on the sample clock. */
export class Conductor {
  private readonly time: Timeline;
  private readonly notes: ActiveNotes;
  private readonly scale: ScaleLock;
  private readonly arp: Arpeggiator;
  private readonly router: NoteRouter;
  private readonly sequencer: Sequencer;
  private bpm: f64 = 120;
  private arpBeats: f64 = 1;
  private arpOffsetMs: f64 = 0;
  private nextEvent: f64 = 0;

  constructor(voices: VoicePool) {
    const time = new Timeline();
    const notes = new ActiveNotes();
    const scale = new ScaleLock(voices, time);
    const arp = new Arpeggiator(notes, scale, time);
    const router = new NoteRouter(notes, arp, scale);
    this.time = time;
    this.notes = notes;
    this.scale = scale;
    this.arp = arp;
    this.router = router;
    this.sequencer = new Sequencer(router, time);
    this.retime();
  }

  command(kind: Command, a: f64, b: f64, c: f64, d: f64): void {
    switch (kind) {
      case Command.SetParam:
        if (i32(a) === Param.Tempo) this.bpm = b;
        else this.arpOffsetMs = b;
        this.retime();
        break;
      case Command.NoteOn:
        this.router.noteOn(i32(a), i32(b), f32(c));
        break;
      case Command.NoteOff:
        this.router.noteOff(i32(a), i32(b));
        break;
      case Command.SetPlaying:
        this.setPlaying(a !== 0);
        break;
      case Command.SelectPattern:
        this.sequencer.select(i32(a));
        break;
      case Command.SetPattern:
        this.sequencer.setPattern(i32(a), b, i32(c));
        break;
      case Command.SetStep:
        this.sequencer.setStep(i32(a), i32(b), f32(c), d);
        break;
      case Command.SetArp:
        this.setArp(a !== 0, b, i32(c), i32(d));
        break;
      case Command.SetArpStep:
        this.arp.transposes[i32(a)] = i32(b);
        this.arp.gates[i32(a)] = c;
        break;
      case Command.SetScale:
        this.scale.pitchClasses = i32(a);
        break;
    }
    this.findNextEvent();
  }

  /** Plays what is due, and returns how many frames may be rendered before the next event. */
  playUpTo(limit: i32): i32 {
    while (this.time.isDue(this.nextEvent)) {
      // The sequencer goes first on a tie, so that the arp's tick sees its note.
      this.sequencer.playDue();
      this.arp.playDue();
      this.findNextEvent();
    }
    const frames = this.time.framesUntil(this.nextEvent, limit);
    this.time.now += f64(frames);
    return frames;
  }

  report(status: StaticArray<f64>): void {
    status[Status.Pattern] = f64(this.sequencer.pattern);
    status[Status.Step] = f64(this.sequencer.step);
    status[Status.ArpStep] = f64(this.arp.playingStep);
    for (let word = 0; word < NOTE_COUNT / HOLDS_PER_WORD; word++) {
      let bits = 0;
      for (let bit = 0; bit < HOLDS_PER_WORD && this.notes.downCount > 0; bit++) {
        const sources = this.notes.sourcesOf(word * HOLDS_PER_WORD + bit);
        bits |= i32((sources & NoteSource.Hold) !== 0) << bit;
      }
      status[Status.Holds + word] = f64(bits);
    }
  }

  private findNextEvent(): void {
    this.nextEvent = min(this.sequencer.nextFrame(), this.arp.nextFrame());
  }

  private setPlaying(playing: boolean): void {
    if (playing === this.sequencer.playing) return;
    this.sequencer.setPlaying(playing);
    this.arp.followSequencer(playing);
  }

  private setArp(enabled: boolean, beats: f64, steps: i32, resetBars: i32): void {
    this.arp.steps = steps;
    this.arp.clock.setResetBars(resetBars);
    if (beats !== this.arpBeats) {
      this.arpBeats = beats;
      this.retime();
      this.arp.clock.realign();
    }
    this.router.setArpEnabled(enabled);
  }

  private retime(): void {
    const now = this.time.now;
    const beatFrames = f64(SAMPLE_RATE * 60) / this.bpm;
    const tickMs = arpPeriodMs(this.bpm, this.arpBeats, this.arpOffsetMs);
    this.sequencer.beats.setPeriod(beatFrames, now);
    this.arp.clock.beats.setPeriod(beatFrames, now);
    this.arp.clock.ticks.setPeriod((tickMs * f64(SAMPLE_RATE)) / 1000, now);
  }
}
