import { Clock, NEVER, Timeline } from './Clock';

const BEATS_PER_BAR: f64 = 4;

/** When the arp ticks, and when it resets. */
export class ArpClock {
  running: boolean = false;
  /** Ticks since the start or the last reset. */
  count: i32 = 0;
  readonly ticks: Clock = new Clock();
  readonly beats: Clock = new Clock();
  nextTick: f64 = 0;
  private lastResetBeat: f64 = 0;
  private nextResetBeat: f64 = NEVER;
  private beatsPerReset: f64 = 0;

  constructor(private readonly time: Timeline) {}

  start(): void {
    this.running = true;
    this.beats.restartAt(this.time.now);
    this.resetOn(0);
  }

  setResetBars(bars: i32): void {
    const period = f64(bars) * BEATS_PER_BAR;
    if (period === this.beatsPerReset) return;
    this.beatsPerReset = period;
    const beat = Math.max(this.beats.positionAt(this.time.now), this.lastResetBeat);
    this.nextResetBeat = bars > 0 ? (Math.floor(beat / period) + 1) * period : NEVER;
  }

  /** Puts the ticks where they would be had the present rate always held: back on the beat. */
  realign(): void {
    const beatsSinceReset = this.beats.positionAt(this.time.now) - this.lastResetBeat;
    this.ticks.restartAt(this.time.now - this.beats.framesIn(beatsSinceReset));
    this.nextTick = Math.ceil(this.ticks.positionAt(this.time.firstUnplayed()));
  }

  nextFrame(): f64 {
    if (!this.running) return NEVER;
    return min(this.ticks.frameAt(this.nextTick), this.beats.frameAt(this.nextResetBeat));
  }

  /** Takes the tick that is due and returns its number. A reset is tick 0. */
  takeTick(): i32 {
    if (this.time.isDue(this.beats.frameAt(this.nextResetBeat))) this.resetOn(this.nextResetBeat);
    this.nextTick++;
    return this.count++;
  }

  private resetOn(beat: f64): void {
    this.ticks.restartAt(this.beats.frameAt(beat));
    this.nextTick = 0;
    this.count = 0;
    this.lastResetBeat = beat;
    this.nextResetBeat = this.beatsPerReset > 0 ? beat + this.beatsPerReset : NEVER;
  }
}
