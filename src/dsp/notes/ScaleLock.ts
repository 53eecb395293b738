import { NOTE_COUNT } from '../protocol';
import { VoicePool } from '../voice/VoicePool';
import { Timeline } from './Clock';

const OCTAVE = 12;

function foldIntoRange(note: i32): i32 {
  while (note < 0) note += OCTAVE;
  while (note >= NOTE_COUNT) note -= OCTAVE;
  return note;
}

/** The last stop before the voices. Notes end by their key, whatever the scale has become. */
export class ScaleLock {
  pitchClasses: i32 = (1 << OCTAVE) - 1;

  constructor(
    private readonly voices: VoicePool,
    private readonly time: Timeline,
  ) {}

  start(key: i32, note: i32, velocity: f32): void {
    this.voices.release(key);
    this.voices.start(key, foldIntoRange(this.snap(note)), velocity, this.time.now);
  }

  end(key: i32): void {
    this.voices.release(key);
  }

  private allows(note: i32): boolean {
    return ((this.pitchClasses >> (foldIntoRange(note) % OCTAVE)) & 1) === 1;
  }

  /** The nearest degree; a tie goes down. */
  private snap(note: i32): i32 {
    for (let distance = 0; distance <= OCTAVE / 2; distance++) {
      if (this.allows(note - distance)) return note - distance;
      if (this.allows(note + distance)) return note + distance;
    }
    return note;
  }
}
