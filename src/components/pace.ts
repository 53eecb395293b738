import { Platform } from 'react-native';

type Listener = () => void;

/** When a view hears of a change. */
export type Pace = { request(listener: Listener): void; cancel(listener: Listener): void };

/** Calls all waiting listeners together, on the first frame that is `gapMs` after their last. */
function onFrames(gapMs: number): Pace {
  const waiting = new Set<Listener>();
  let last = -Infinity;

  function onFrame(now: number) {
    if (now - last < gapMs) return void requestAnimationFrame(onFrame);
    last = now;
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

/** For text that a drag or the tilt changes. Every fourth frame is still faster than it can be read. */
export const READING_PACE = onFrames(60);
