import { createSignal } from '@/src/state/signal';

/** What the preview's panel can make go wrong. */
export const mishaps = { noSensor: false, diskFull: false, writesFail: false };

export const interruption = createSignal();
