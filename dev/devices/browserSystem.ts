import config from '@/app.json';
import type { System } from '@/src/state/Devices';

const TICK_MS = 5;

let wakeLock: Promise<WakeLockSentinel | null> | null = null;

export const browserSystem: System = {
  version: config.expo.version,

  onForegroundChange: (listener) =>
    document.addEventListener('visibilitychange', () => listener(!document.hidden)),

  interceptBack(listener) {
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && listener();
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  },

  setKeepAwake(on) {
    void wakeLock?.then((lock) => lock?.release());
    wakeLock =
      on && 'wakeLock' in navigator ? navigator.wakeLock.request().catch(() => null) : null;
  },

  hapticTick: () => navigator.userActivation.hasBeenActive && navigator.vibrate?.(TICK_MS),
};
