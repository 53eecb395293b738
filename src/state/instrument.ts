import type { AudioEngine } from '@/src/audio/AudioEngine';
import type { MotionSource } from '@/src/motion/MotionSource';
import type { Settings } from '@/src/storage/storedSettings';

import { createAudioPower } from './audioPower';
import { createKeys } from './keys';
import { createListen } from './listen';
import { createLiveValues } from './liveValues';
import { createMotion } from './motion';
import { createSettings } from './settings';
import { createTransport } from './transport';
import { createWorkingSound, type Working } from './workingSound';

export const POLL_MS = 25;

export type Instrument = ReturnType<typeof createInstrument>;

/** All that can be played, with no storage and no screen. The renderer drives it as the app does. */
export function createInstrument(
  engine: AudioEngine,
  motionSource: MotionSource,
  initial: { settings: Settings; working: Working; replaced?: Working },
) {
  const settings = createSettings(initial.settings);
  const sound = createWorkingSound(initial.working, initial.replaced);
  const motion = createMotion(motionSource, settings);
  const live = createLiveValues(engine, sound, motion);
  const power = createAudioPower(engine, settings);
  const keys = createKeys(engine, power);
  const transport = createTransport(engine, power);
  const listen = createListen(engine, power, keys, live.getState());

  /** To be called every POLL_MS. */
  function poll() {
    motion.watchForSilence(POLL_MS);
    const status = engine.readStatus();
    if (!status) return;
    keys.keepHolds(status.holds);
    transport.follow(status);
  }

  return { settings, sound, motion, live, power, keys, transport, listen, poll };
}
