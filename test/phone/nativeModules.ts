// Stand-ins for the native side only. The adapters in src/device run on them unchanged.

import { createOfflineOutput } from '@/dev/audio/offlineOutput';
import { loadEngine } from '@/scripts/score/playScore';

export const speaker = createOfflineOutput(loadEngine());

/** `health` is a SwaytoneHealth. */
export const SynthOutput = {
  ...speaker,
  health: 0,
  open: jest.fn(speaker.open),
  reset() {
    SynthOutput.health = 0;
    speaker.reset();
  },
  readStatus(into) {
    speaker.readStatus(into);
    return SynthOutput.health;
  },
};

export const DisplayRotation = { quarterTurns: jest.fn(async () => 0) };

export const Accelerometer = {
  listeners: new Set(),
  setUpdateInterval: jest.fn(),
  addListener(listener) {
    Accelerometer.listeners.add(listener);
    return { remove: () => Accelerometer.listeners.delete(listener) };
  },
};
