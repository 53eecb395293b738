import { clamp } from './curve';
import { PARAM_IDS, type ParamId, type Range } from './parameters';
import { DIRECTIONS, type Direction, type ParamSetting, type Sound } from './sound';

/** How far the phone leans each way, 0–1. */
export type MotionState = Record<Direction, number>;

export const AT_REST: MotionState = { left: 0, right: 0, back: 0, forward: 0 };

export function modulate(setting: ParamSetting, motion: MotionState): number {
  const pushed =
    setting.left * motion.left +
    setting.right * motion.right +
    setting.back * motion.back +
    setting.forward * motion.forward;
  return clamp(setting.value + pushed, 0, 1);
}

export function isLinked(setting: ParamSetting): boolean {
  return DIRECTIONS.some((direction) => setting[direction] !== 0);
}

/** The parameters that a direction moves, the most strongly linked first. */
export function linkedTo(params: Sound['params'], direction: Direction): ParamId[] {
  const strength = (id: ParamId) => Math.abs(params[id][direction]);
  return PARAM_IDS.filter((id) => strength(id) > 0).sort((a, b) => strength(b) - strength(a));
}

// How far tilt must move on from a threshold before it may cross back.
const SETTLE_POSITION = 0.04;
const SETTLE_STEPS = 0.45;

/**
 * Returns what gives one parameter's effective position. A stepped one changes exactly at its
 * threshold, then holds while a trembling hand stays near it.
 */
export function createFollower(range: Range): typeof modulate {
  if (!range.stepped) return modulate;
  const steps = range.max - range.min;
  const margin = Math.min(SETTLE_POSITION * steps, SETTLE_STEPS);
  let lastSetting: ParamSetting | null = null;
  let step = 0;
  let justCrossed: number | null = null;

  return (setting, motion) => {
    const position = modulate(setting, motion);
    const exact = position * steps;
    const tilted = setting === lastSetting && position !== setting.value;
    lastSetting = setting;
    if (!tilted || justCrossed === null || Math.abs(exact - justCrossed) >= margin) {
      const next = Math.round(exact);
      const threshold = next - Math.sign(next - step) / 2;
      const hovering = tilted && next !== step && Math.abs(exact - threshold) < margin;
      justCrossed = hovering ? threshold : null;
      step = next;
    }
    return step / steps;
  };
}
