import { clamp, toGrain, toPosition } from '@/src/patch/curve';
import type { Range } from '@/src/patch/parameters';

import type { Binding } from './binding';

const FINE_FROM_POINTS = 60;
const FINE_SPEED = 0.1;

// A knob goes from 0 to 1 in one easy sweep of a thumb, and rests at 0 for a little of the way.
const KNOB_POINTS = 120;
const CATCH_POINTS = 8;

const SPOKEN_STEP = 0.05;

export function snap(range: Range, position: number): number {
  const inside = clamp(position, 0, 1);
  return range.grain ? toPosition(range, toGrain(range, inside)) : inside;
}

/** One screen-reader step up or down. A range with few values steps through each of them. */
export function nudge(range: Range, position: number, way: 1 | -1): number {
  const grain = (range.grain ?? 0) / (range.max - range.min);
  return snap(range, position + way * (grain > 0.01 ? grain : SPOKEN_STEP));
}

export function roundAmount(amount: number): number {
  return Math.round(clamp(amount, -1, 1) * 100) / 100 + 0;
}

export function nudgeAmount(amount: number, way: 1 | -1): number {
  return roundAmount(amount + way * SPOKEN_STEP);
}

export type Dragged = { binding: Binding; tick(): void };
export type SliderDragged = Dragged & { range: Range };

// Both drags are relative, and keep their own unrounded place so that small moves add up.

export function beginSliderDrag({ binding, range, tick }: SliderDragged) {
  let place = binding.getState();
  return {
    end: binding.commit,
    /** `share` is the move as a share of the track; `stray` is the finger's distance from it. */
    move(share: number, stray: number) {
      place = clamp(place + share * (stray >= FINE_FROM_POINTS ? FINE_SPEED : 1), 0, 1);
      const position = snap(range, place);
      if (range.stepped && position !== snap(range, binding.getState())) tick();
      binding.adjust(position);
    },
  };
}

export function beginKnobDrag({ binding, tick }: Dragged) {
  const furthest = KNOB_POINTS + CATCH_POINTS;
  let travel = binding.getState() * KNOB_POINTS + Math.sign(binding.getState()) * CATCH_POINTS;
  return {
    end: binding.commit,
    move(points: number) {
      travel = clamp(travel + points, -furthest, furthest);
      const pastCatch = Math.sign(travel) * Math.max(0, Math.abs(travel) - CATCH_POINTS);
      const amount = roundAmount(pastCatch / KNOB_POINTS);
      const before = binding.getState();
      if (before !== 0 && Math.sign(amount) !== Math.sign(before)) tick();
      binding.adjust(amount);
    },
  };
}
