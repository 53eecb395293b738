export const NEVER: f64 = 1e18;

// An event plays on the nearest frame. Common tempos put events exactly half-way between two, so
// the line is drawn just off the half, where rounding errors can't split events that coincide.
const EARLINESS: f64 = 0.4537;

/** The frame that the engine renders next. */
export class Timeline {
  now: f64 = 0;

  isDue(frame: f64): boolean {
    return frame < this.now + EARLINESS;
  }

  /** The earliest exact frame that hasn't had its turn. */
  firstUnplayed(): f64 {
    return this.now + EARLINESS - 1;
  }

  framesUntil(frame: f64, limit: i32): i32 {
    const wait = frame - (this.now + EARLINESS);
    return wait < f64(limit) ? i32(wait) + 1 : limit;
  }
}

/**
 * Counts beats or ticks against frames. Times are worked out from the last change of rate, not
 * summed, so nothing drifts; and a change keeps the position, so nothing is skipped or doubled.
 */
export class Clock {
  private anchorFrame: f64 = 0;
  private anchorPosition: f64 = 0;
  private period: f64 = 1;

  frameAt(position: f64): f64 {
    return this.anchorFrame + (position - this.anchorPosition) * this.period;
  }

  positionAt(frame: f64): f64 {
    return this.anchorPosition + (frame - this.anchorFrame) / this.period;
  }

  framesIn(units: f64): f64 {
    return units * this.period;
  }

  restartAt(frame: f64): void {
    this.anchorFrame = frame;
    this.anchorPosition = 0;
  }

  setPeriod(frames: f64, now: f64): void {
    this.anchorPosition = this.positionAt(now);
    this.anchorFrame = now;
    this.period = frames;
  }
}
