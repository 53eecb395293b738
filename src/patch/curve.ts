import type { Range } from './parameters';

// A position is a place on the slider, 0–1. A real value is in the parameter's own unit.

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

/** Drops the last digits' float noise, so that 0.3 is stored and compared as 0.3. */
export function tidy(value: number): number {
  return Math.round(value * 1e9) / 1e9 + 0;
}

export function toReal(range: Range, position: number): number {
  const { min, max } = range;
  if (range.curve === 'exponential') return min * (max / min) ** position;
  const real = min + (max - min) * position;
  return range.stepped ? Math.round(real) : real;
}

export function toPosition(range: Range, real: number): number {
  const { min, max } = range;
  const inside = clamp(real, min, max);
  if (range.curve === 'exponential') return Math.log(inside / min) / Math.log(max / min);
  return (inside - min) / (max - min);
}

/** The real value where a drag comes to rest. */
export function toGrain(range: Range, position: number): number {
  const real = toReal(range, position);
  return range.grain ? tidy(Math.round(real / range.grain) * range.grain) : real;
}
