import { NOTE_COUNT, STEP_COUNT } from '../protocol';
import { ActiveNotes } from './ActiveNotes';
import { ArpClock } from './ArpClock';
import { NEVER, Timeline } from './Clock';
import { ScaleLock } from './ScaleLock';

// The arp plays one note at a time, under a key that no pitch has.
const ARP_KEY = NOTE_COUNT;

export class Arpeggiator {
  readonly clock: ArpClock;
  readonly transposes: StaticArray<i32> = new StaticArray<i32>(STEP_COUNT);
  readonly gates: StaticArray<f64> = new StaticArray<f64>(STEP_COUNT);
  enabled: boolean = false;
  steps: i32 = 1;
  playingStep: i32 = -1;
  private withSequencer: boolean = false;
  /** How long before the next tick the sounding note ends, in ticks. */
  private gateGap: f64 = 0;
  private sounding: boolean = false;

  constructor(
    private readonly notes: ActiveNotes,
    private readonly output: ScaleLock,
    private readonly time: Timeline,
  ) {
    this.clock = new ArpClock(time);
  }

  setEnabled(enabled: boolean): void {
    this.enabled = enabled;
    this.notes.forgetEnded();
    this.rest();
    if (this.withSequencer) this.clock.realign();
    else if (enabled) this.clock.start();
  }

  /** While the sequencer runs, the clock runs with it, with or without notes. */
  followSequencer(playing: boolean): void {
    this.withSequencer = playing;
    this.notes.forgetEnded();
    if (playing) this.clock.start();
    else this.noteEnded();
  }

  firstNoteStarted(): void {
    if (!this.withSequencer) this.clock.start();
  }

  noteEnded(): void {
    // A tap that ends before the first tick still gets that tick.
    if (this.withSequencer || this.notes.downCount > 0 || this.clock.count === 0) return;
    this.notes.forgetEnded();
    this.rest();
  }

  nextFrame(): f64 {
    return min(this.clock.nextFrame(), this.gateEndFrame());
  }

  playDue(): void {
    if (this.time.isDue(this.gateEndFrame())) this.endNote();
    if (!this.time.isDue(this.clock.nextFrame())) return;

    const tick = this.clock.takeTick();
    const note = this.enabled ? this.notes.choose(tick) : -1;
    if (note < 0) {
      this.rest();
      return;
    }
    const step = tick % this.steps;
    this.notes.forgetEnded();
    this.endNote();
    this.playingStep = step;
    if (this.gates[step] === 0) return;
    this.output.start(ARP_KEY, note + this.transposes[step], this.notes.velocities[note]);
    this.gateGap = 1 - this.gates[step];
    this.sounding = true;
  }

  private gateEndFrame(): f64 {
    return this.sounding ? this.clock.ticks.frameAt(this.clock.nextTick - this.gateGap) : NEVER;
  }

  private endNote(): void {
    this.output.end(ARP_KEY);
    this.sounding = false;
  }

  private rest(): void {
    this.endNote();
    this.playingStep = -1;
    this.clock.running = this.withSequencer;
  }
}
