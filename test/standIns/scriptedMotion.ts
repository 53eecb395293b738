import { MOTION_RATE, type MotionSample, type Tilt } from '@/src/motion/MotionSource';

/** A MotionSource that replays the samples that it is given, a sixtieth of a second apart. */
export function createScriptedMotion() {
  let listener: ((sample: MotionSample) => void) | null = null;
  let count = 0;
  const emit = ({ x, y }: Tilt) => listener?.({ x, y, seconds: count++ / MOTION_RATE });

  return {
    subscribe(next: (sample: MotionSample) => void) {
      listener = next;
      return () => void (listener = null);
    },
    isOn: () => listener !== null,
    emit,
    replay: (script: Tilt[]) => script.forEach(emit),
    /** Long enough for the smoothing to settle. */
    hold: (pose: Tilt) =>
      Array<Tilt>(5 * MOTION_RATE)
        .fill(pose)
        .forEach(emit),
  };
}
