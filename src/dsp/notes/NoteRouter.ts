import { NOTE_COUNT, NoteSource } from '../protocol';
import { ActiveNotes } from './ActiveNotes';
import { Arpeggiator } from './Arpeggiator';
import { ScaleLock } from './ScaleLock';

/** Takes notes from the keyboard and the sequencer, and plays them directly or through the arp. */
export class NoteRouter {
  constructor(
    private readonly notes: ActiveNotes,
    private readonly arp: Arpeggiator,
    private readonly output: ScaleLock,
  ) {}

  noteOn(note: i32, source: i32, velocity: f32): void {
    const first = this.notes.downCount === 0;
    const latching = source === NoteSource.Hold && this.notes.sourcesOf(note) !== 0;
    this.notes.add(note, source, velocity);
    // The held-note cut: the sequencer takes the pitch over.
    if (source === NoteSource.Sequencer) this.notes.remove(note, ~source);

    if (this.arp.enabled) {
      if (first) this.arp.firstNoteStarted();
    } else if (!latching) {
      this.output.start(note, note, velocity);
    }
  }

  noteOff(note: i32, source: i32): void {
    if (!this.notes.remove(note, source)) return;
    if (this.arp.enabled) this.arp.noteEnded();
    else this.output.end(note);
  }

  setArpEnabled(enabled: boolean): void {
    if (enabled === this.arp.enabled) return;
    this.arp.setEnabled(enabled);
    for (let note = 0; note < NOTE_COUNT; note++) {
      if (this.notes.sourcesOf(note) === 0) continue;
      if (enabled) this.output.end(note);
      else this.output.start(note, note, this.notes.velocities[note]);
    }
  }
}
