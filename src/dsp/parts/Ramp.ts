/** Carries a once-a-block number smoothly across the block: begin at `from`, add `step` each frame. */
export class Ramp {
  from: f32 = 0;
  to: f32 = 0;
  step: f32 = 0;

  moveTo(target: f32, frames: i32): void {
    const from = this.to;
    this.from = from;
    this.to = target;
    this.step = (target - from) / f32(frames);
  }

  restsAt(value: f32): boolean {
    return this.from === value && this.to === value;
  }
}
