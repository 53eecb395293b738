import { NOTE_COUNT, NoteSource, PATTERN_COUNT, STEP_COUNT } from '../protocol';
import { Clock, NEVER, Timeline } from './Clock';
import { NoteRouter } from './NoteRouter';

const SLOTS = PATTERN_COUNT * STEP_COUNT;

export class Sequencer {
  readonly beats: Clock = new Clock();
  playing: boolean = false;
  pattern: i32 = 0;
  /** The step that last played. */
  step: i32 = -1;
  private queued: i32 = 0;
  private nextStepBeat: f64 = NEVER;
  private nextEndBeat: f64 = NEVER;
  private readonly stepBeats: StaticArray<f64> = new StaticArray<f64>(PATTERN_COUNT);
  private readonly lengths: StaticArray<i32> = new StaticArray<i32>(PATTERN_COUNT);
  private readonly notes: StaticArray<i32> = new StaticArray<i32>(SLOTS);
  private readonly velocities: StaticArray<f32> = new StaticArray<f32>(SLOTS);
  private readonly noteSteps: StaticArray<f64> = new StaticArray<f64>(SLOTS);
  private readonly endBeats: StaticArray<f64> = new StaticArray<f64>(NOTE_COUNT);

  constructor(
    private readonly output: NoteRouter,
    private readonly time: Timeline,
  ) {
    for (let pattern = 0; pattern < PATTERN_COUNT; pattern++) this.stepBeats[pattern] = 1;
    for (let note = 0; note < NOTE_COUNT; note++) this.endBeats[note] = NEVER;
  }

  setPattern(pattern: i32, stepBeats: f64, length: i32): void {
    if (this.playing && pattern === this.pattern && stepBeats !== this.stepBeats[pattern]) {
      // The new rate picks up where it would be had it always held, so step 1 stays on the beat.
      const beat = this.beats.positionAt(this.time.firstUnplayed());
      const stepsSoFar = Math.ceil(beat / stepBeats);
      this.nextStepBeat = stepsSoFar * stepBeats;
      this.step = (i32(stepsSoFar) - 1) % length;
    }
    this.stepBeats[pattern] = stepBeats;
    this.lengths[pattern] = length;
  }

  setStep(slot: i32, note: i32, velocity: f32, steps: f64): void {
    this.notes[slot] = note;
    this.velocities[slot] = velocity;
    this.noteSteps[slot] = steps;
  }

  select(pattern: i32): void {
    this.queued = pattern;
    if (!this.playing) this.pattern = pattern;
  }

  setPlaying(playing: boolean): void {
    this.playing = playing;
    this.pattern = this.queued;
    this.step = -1;
    this.beats.restartAt(this.time.now);
    this.nextStepBeat = playing ? 0 : NEVER;
    this.endDueNotes();
  }

  nextFrame(): f64 {
    return this.beats.frameAt(min(this.nextStepBeat, this.nextEndBeat));
  }

  playDue(): void {
    if (this.isDue(this.nextEndBeat)) this.endDueNotes();
    if (this.isDue(this.nextStepBeat)) this.playStep();
  }

  private isDue(beat: f64): boolean {
    return this.time.isDue(this.beats.frameAt(beat));
  }

  private endDueNotes(): void {
    this.nextEndBeat = NEVER;
    for (let note = 0; note < NOTE_COUNT; note++) {
      const beat = this.endBeats[note];
      if (beat === NEVER) continue;
      if (this.playing && !this.isDue(beat)) {
        this.nextEndBeat = min(this.nextEndBeat, beat);
      } else {
        this.endBeats[note] = NEVER;
        this.output.noteOff(note, NoteSource.Sequencer);
      }
    }
  }

  private playStep(): void {
    this.step = this.step + 1 < this.lengths[this.pattern] ? this.step + 1 : 0;
    if (this.step === 0) this.pattern = this.queued;

    const slot = this.pattern * STEP_COUNT + this.step;
    const stepBeats = this.stepBeats[this.pattern];
    if (this.velocities[slot] > 0) {
      const endBeat = this.nextStepBeat + this.noteSteps[slot] * stepBeats;
      this.endBeats[this.notes[slot]] = endBeat;
      this.nextEndBeat = min(this.nextEndBeat, endBeat);
      this.output.noteOn(this.notes[slot], NoteSource.Sequencer, this.velocities[slot]);
    }
    this.nextStepBeat += stepBeats;
  }
}
