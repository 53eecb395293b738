import { createStore } from 'zustand/vanilla';

import type { AudioEngine, EngineFault } from '@/src/audio/AudioEngine';

import type { SettingsState } from './settings';
import { createSignal } from './signal';

export type StopReason = EngineFault | 'background';

export type AudioPower = ReturnType<typeof createAudioPower>;

/** Whether the synth is running, and if not, why. Only a user's action calls `resume`. */
export function createAudioPower(engine: AudioEngine, settings: SettingsState) {
  const store = createStore(() => ({ running: false, stoppedBy: null as StopReason | null }));
  const stopped = createSignal();

  function noteStop(stoppedBy: StopReason | null) {
    store.setState({ running: false, stoppedBy });
    stopped.fire();
  }

  engine.onFault(noteStop);
  settings.store.subscribe(({ bufferSize }, before) => {
    if (bufferSize !== before.bufferSize && store.getState().running) engine.start(bufferSize);
  });

  return {
    store,
    onStop: stopped.subscribe,

    resume() {
      if (store.getState().running) return;
      store.setState({ running: true, stoppedBy: null });
      engine.start(settings.store.getState().bufferSize);
    },

    /** With no reason, there is no banner: the user has asked for something else to play. */
    stop(reason: StopReason | null) {
      if (!store.getState().running) return;
      engine.stop();
      noteStop(reason);
    },
  };
}
