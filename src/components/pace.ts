import { Platform } from 'react-native';

type Listener = () => void;

/** When a view hears of a change. */
export type Pace = { request(listener: Listener): void; cancel(listener: Listener): void };

const LATE_FRAME_MS = 25;
const LONGEST_GAP_MS = 250;

/**
 * Calls all waiting listeners together, once frames have come on time for `restMs`. By the clock
 * alone, a busy thread would call them on every one of its slow frames, and never catch up.
 */
function onFrames(restMs: number): Pace {
  const waiting = new Set<Listener>();
  let lastCall = -Infinity;
  let lastFrame = -Infinity;
  let restBegan = -Infinity;

  function onFrame(now: number) {
    if (now - lastFrame > LATE_FRAME_MS) restBegan = now;
    lastFrame = now;
    const resting = now - restBegan < restMs && now - lastCall < LONGEST_GAP_MS;
    if (resting) return void requestAnimationFrame(onFrame);
    lastCall = restBegan = now;
    const due = [...waiting];
    waiting.clear();
    for (const listener of due) listener();
  }

  return {
    request(listener) {
      if (waiting.size === 0) requestAnimationFrame(onFrame);
      waiting.add(listener);
    },
    cancel: (listener) => void waiting.delete(listener),
  };
}

export const AT_ONCE: Pace = { request: (listener) => listener(), cancel() {} };

/**
 * For what moves. A phone's UI thread gathers a frame's changes by itself. A browser would lay the
 * page out once for the tilt and again for the finger.
 */
export const MOVING_PACE = Platform.OS === 'web' ? onFrames(0) : AT_ONCE;

/** For text that a drag or the tilt changes. Ten times a second is as fast as it can be read. */
export const READING_PACE = onFrames(90);
