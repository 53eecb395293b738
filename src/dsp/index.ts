// The engine's whole outside. `render` and `status` return addresses in its memory.

import { Engine } from './Engine';
import { trapIfOverAllocated } from './parts/bounds';

const engine = new Engine();
trapIfOverAllocated();

export function command(kind: f64, a: f64, b: f64, c: f64, d: f64): void {
  engine.command(i32(kind), a, b, c, d);
}

/** Renders up to MAX_RENDER_FRAMES of interleaved stereo f32. */
export function render(frames: i32): usize {
  return engine.render(frames);
}

/** STATUS_LENGTH f64 values, laid out as `Status` says. */
export function status(): usize {
  return engine.status();
}
