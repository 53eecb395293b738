import { Param, SAMPLE_RATE } from './protocol';

// One motion sample long: the 60 Hz staircase becomes a straight line, with the least delay.
const GLIDE_FRAMES = SAMPLE_RATE / 60;

const values = new StaticArray<f32>(Param.Count);
const targets = new StaticArray<f32>(Param.Count);
const framesLeft = new StaticArray<i32>(Param.Count);
let framesToRest = 0;

/** A parameter's value at the end of the block being rendered. */
export function param(id: Param): f32 {
  return values[id];
}

export function setParam(id: Param, value: f32): void {
  targets[id] = value;
  framesLeft[id] = GLIDE_FRAMES;
  framesToRest = GLIDE_FRAMES;
}

export function glideParams(frames: i32): void {
  if (framesToRest <= 0) return;
  framesToRest -= frames;
  for (let id = 0; id < Param.Count; id++) {
    const left = framesLeft[id];
    if (left <= 0) continue;
    const target = targets[id];
    const stillToGo: f32 = f32(max(left - frames, 0)) / f32(left);
    values[id] = target + (values[id] - target) * stillToGo;
    framesLeft[id] = left - frames;
  }
}

export function finishGlides(): void {
  glideParams(GLIDE_FRAMES);
}
