import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '@/src/audio/AudioEngine';
import { NoteSource } from '@/src/dsp/protocol';

import type { AudioPower } from './audioPower';

export const KEY_VELOCITY = 1;
export const LOWEST_KEY = { min: 12, max: 96 };

const AUDITION_MS = 250;

export type Keys = ReturnType<typeof createKeys>;

export function createKeys(engine: AudioEngine, power: AudioPower) {
  const store = createStore(() => ({
    lowestKey: 48,
    pressed: [] as number[],
    holds: [] as number[],
    lastNote: 60,
  }));
  // A finger keeps the note that it started, so an octave shift can't strand it.
  const fingers = new Map<number, number>();
  const pressedNotes = () => [...fingers.values()];
  let lastAudition = 0;

  function endNoteOf(finger: number) {
    const note = fingers.get(finger);
    fingers.delete(finger);
    if (note !== undefined && !pressedNotes().includes(note)) engine.noteOff(note);
  }

  /** Also slides a finger that is already down to another key. */
  function press(finger: number, note: number) {
    power.resume();
    engine.batch(() => {
      endNoteOf(finger);
      fingers.set(finger, note);
      engine.noteOn(note, KEY_VELOCITY);
    });
    store.setState({ pressed: pressedNotes(), lastNote: note });
  }

  function lift(...lifted: number[]) {
    engine.batch(() => lifted.forEach(endNoteOf));
    store.setState({ pressed: pressedNotes() });
  }

  power.onStop(() => {
    fingers.clear();
    store.setState({ pressed: [], holds: [] });
  });

  return {
    store,
    press,
    lift,
    isDown: (finger: number) => fingers.has(finger),
    setLowestKey: (lowestKey: number) => store.setState({ lowestKey }),
    liftAll: () => lift(...fingers.keys()),

    /** Plays a short note with no finger on it. */
    audition(note: number) {
      const finger = --lastAudition;
      press(finger, note);
      setTimeout(() => lift(finger), AUDITION_MS);
    },

    toggleHold(note: number) {
      power.resume();
      const { holds } = store.getState();
      if (holds.includes(note)) {
        store.setState({ holds: holds.filter((held) => held !== note) });
        engine.noteOff(note, NoteSource.Hold);
      } else {
        store.setState({ holds: [...holds, note], lastNote: note });
        engine.noteOn(note, KEY_VELOCITY, NoteSource.Hold);
      }
    },

    releaseAll() {
      const { holds } = store.getState();
      store.setState({ holds: [] });
      engine.batch(() => holds.forEach((note) => engine.noteOff(note, NoteSource.Hold)));
    },

    /** The engine drops a hold when the sequencer plays its pitch. */
    keepHolds(holds: number[]) {
      if (holds.length < store.getState().holds.length) store.setState({ holds });
    },
  };
}
