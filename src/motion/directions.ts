import { clamp } from '@/src/patch/curve';
import type { MotionState } from '@/src/patch/modulation';

import type { Tilt } from './MotionSource';

type MotionTuning = {
  sensitivity: number;
  deadZone: number;
  neutralX: number;
  neutralY: number;
};

export function toDirections(pose: Tilt, tuning: MotionTuning): MotionState {
  const x = pose.x - tuning.neutralX;
  const y = pose.y - tuning.neutralY;
  const lean = (angle: number) => {
    const amount = clamp(angle * tuning.sensitivity, 0, 1);
    return amount < tuning.deadZone ? 0 : amount;
  };
  return { left: lean(-x), right: lean(x), back: lean(y), forward: lean(-y) };
}
