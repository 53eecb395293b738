import { PATTERN_COUNT, STEP_COUNT } from '@/src/dsp/protocol';

import { toPosition } from './curve';
import type { Division, Scale } from './music';
import { linear, mapParams, PARAMS, whole, type ParamId } from './parameters';

export const DIRECTIONS = ['left', 'right', 'back', 'forward'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** `value` is a position, 0–1; each direction's amount is −1 to 1. */
export type ParamSetting = Record<'value' | Direction, number>;

export type ArpSettings = {
  enabled: boolean;
  syncDiv: Division;
  steps: number;
  transpose: number[];
  gate: number[];
  resetEnabled: boolean;
  resetBars: number;
  scaleLock: boolean;
  root: number;
  scale: Scale;
};

export type Step = { on: boolean; note: number; velocity: number; lengthSteps: number };

export type Pattern = { index: number; rateDiv: Division; length: number; steps: Step[] };

/** The tempo and the arp's offset are parameters here; only the file gives them fields of their own. */
export type Sound = {
  params: Record<ParamId, ParamSetting>;
  arp: ArpSettings;
  patterns: Pattern[];
};

export const LIMITS = {
  steps: { min: 1, max: STEP_COUNT },
  transpose: whole(-24, 24, 'semitones'),
  resetBars: { min: 1, max: 16 },
  root: { min: 0, max: 11 },
  note: { min: 0, max: 127 },
  lengthSteps: linear(0.25, 4, 'steps', 0.25),
  share: linear(0, 1, 'percent', 0.01),
};

export const REST: Step = { on: false, note: 60, velocity: 0.8, lengthSteps: 1 };

export function tableSetting(id: ParamId): ParamSetting {
  const spec = PARAMS[id];
  return { value: toPosition(spec, spec.default), left: 0, right: 0, back: 0, forward: 0 };
}

/** The table's values, no tilt links, empty patterns and the arp off. */
export const BLANK_SOUND: Sound = {
  params: mapParams(tableSetting),
  arp: {
    enabled: false,
    syncDiv: '1/16',
    steps: 4,
    transpose: Array<number>(STEP_COUNT).fill(0),
    gate: Array<number>(STEP_COUNT).fill(0.6),
    resetEnabled: false,
    resetBars: 1,
    scaleLock: false,
    root: 0,
    scale: 'major',
  },
  patterns: Array.from({ length: PATTERN_COUNT }, (_, index) => ({
    index,
    rateDiv: '1/16',
    length: STEP_COUNT,
    steps: Array<Step>(STEP_COUNT).fill(REST),
  })),
};
