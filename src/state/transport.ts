import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '@/src/audio/AudioEngine';
import type { EngineStatus } from '@/src/audio/engineStatus';

import type { AudioPower } from './audioPower';

const NO_STEP = -1;

/** `selected` is queued for as long as it differs from `pattern`, the one that plays. */
export function createTransport(engine: AudioEngine, power: AudioPower) {
  const store = createStore(() => ({
    playing: false,
    selected: 0,
    pattern: 0,
    step: NO_STEP,
    arpStep: NO_STEP,
  }));

  function showPlaying(playing: boolean) {
    store.setState(({ selected }) => ({
      playing,
      pattern: selected,
      step: NO_STEP,
      arpStep: NO_STEP,
    }));
  }

  power.onStop(() => showPlaying(false));

  return {
    store,

    setPlaying(playing: boolean) {
      if (playing) power.resume();
      showPlaying(playing);
      engine.setPlaying(playing);
    },

    select(selected: number) {
      store.setState(({ playing, pattern }) => ({
        selected,
        pattern: playing ? pattern : selected,
      }));
      engine.selectPattern(selected);
    },

    follow({ pattern, step, arpStep }: EngineStatus) {
      const shown = store.getState();
      if (pattern !== shown.pattern || step !== shown.step || arpStep !== shown.arpStep) {
        store.setState({ pattern, step, arpStep });
      }
    },
  };
}
