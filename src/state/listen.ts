import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '@/src/audio/AudioEngine';
import { NoteSource } from '@/src/dsp/protocol';
import { clamp, toReal } from '@/src/patch/curve';
import { PARAMS, type ParamId } from '@/src/patch/parameters';

import type { AudioPower } from './audioPower';
import { KEY_VELOCITY, type Keys } from './keys';

/** Repeats the last note played, so that edits are heard. */
export function createListen(
  engine: AudioEngine,
  power: AudioPower,
  keys: Keys,
  positions: Readonly<Record<ParamId, number>>,
) {
  const store = createStore(() => ({ listening: false }));
  const seconds = (id: ParamId) => toReal(PARAMS[id], positions[id]);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let note = 0;

  // The note and the gap stretch with the envelope, so that a slow pad is heard whole.
  function play() {
    note = keys.store.getState().lastNote;
    const attack = Math.max(seconds('amp.attack'), seconds('filter.attack'));
    timer = setTimeout(rest, (attack + clamp(seconds('amp.decay'), 0.7, 2)) * 1000);
    engine.noteOn(note, KEY_VELOCITY, NoteSource.Listen);
  }

  function rest() {
    timer = setTimeout(play, clamp(seconds('amp.release'), 0.3, 1.5) * 1000);
    engine.noteOff(note, NoteSource.Listen);
  }

  function stop() {
    if (!store.getState().listening) return;
    clearTimeout(timer);
    store.setState({ listening: false });
    engine.noteOff(note, NoteSource.Listen);
  }

  power.onStop(stop);

  return {
    store,
    stop,
    toggle() {
      if (store.getState().listening) return stop();
      power.resume();
      store.setState({ listening: true });
      play();
    },
  };
}
