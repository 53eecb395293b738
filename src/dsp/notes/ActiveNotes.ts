import { NOTE_COUNT } from '../protocol';

// Stays set from a note's start until the arp's next tick, so that a short note isn't missed.
const AWAITING_TICK = 1 << 8;
const ANY_MARK = -1;

/** Which pitches are down, and which sources keep each one down. */
export class ActiveNotes {
  readonly velocities: StaticArray<f32> = new StaticArray<f32>(NOTE_COUNT);
  downCount: i32 = 0;
  private readonly marks: StaticArray<i32> = new StaticArray<i32>(NOTE_COUNT);

  sourcesOf(note: i32): i32 {
    return this.marks[note] & ~AWAITING_TICK;
  }

  add(note: i32, source: i32, velocity: f32): void {
    if (this.sourcesOf(note) === 0) this.downCount++;
    this.marks[note] |= source | AWAITING_TICK;
    this.velocities[note] = velocity;
  }

  /** Returns whether that ended the note. */
  remove(note: i32, sources: i32): boolean {
    if (this.sourcesOf(note) === 0) return false;
    this.marks[note] &= ~sources | AWAITING_TICK;
    if (this.sourcesOf(note) !== 0) return false;
    this.downCount--;
    return true;
  }

  /**
   * The note for the arp's tick number `tick`, or −1 if there is none. Where a note has come and
   * gone since the last tick, the choice is among the new notes alone, so a held one can't hide it.
   */
  choose(tick: i32): i32 {
    const among = this.count(ANY_MARK) > this.downCount ? AWAITING_TICK : ANY_MARK;
    const choices = this.count(among);
    if (choices === 0) return -1;
    let note = 0;
    let rank = tick % choices;
    while ((this.marks[note] & among) === 0 || rank-- > 0) note++;
    return note;
  }

  forgetEnded(): void {
    for (let note = 0; note < NOTE_COUNT; note++) this.marks[note] &= ~AWAITING_TICK;
  }

  private count(marked: i32): i32 {
    let count = 0;
    for (let note = 0; note < NOTE_COUNT; note++) count += i32((this.marks[note] & marked) !== 0);
    return count;
  }
}
