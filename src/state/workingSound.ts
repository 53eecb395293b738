import equal from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { Field } from '@/src/patch/fields';
import type { Sound } from '@/src/patch/sound';
import { STARTER_SOUNDS } from '@/src/patch/starterSounds';

import { createSignal } from './signal';

const UNDO_STEPS = 200;

/** Where the working sound came from. `saved` is that sound unedited, where it is known. */
export type Origin = {
  name: string;
  presetId: string | null;
  starter: number | null;
  saved: Sound | null;
};

export type Working = { sound: Sound; origin: Origin };

export function fromStarter(starter: number): Working {
  const { name, sound } = STARTER_SOUNDS[starter];
  return { sound, origin: { name, presetId: null, starter, saved: sound } };
}

export function fromPreset(preset: { id: string | null; name: string }, sound: Sound): Working {
  return { sound, origin: { name: preset.name, presetId: preset.id, starter: null, saved: sound } };
}

export function isEdited({ sound, origin }: Working): boolean {
  return !equal(sound, origin.saved);
}

type UndoStep = { revert(sound: Sound): Sound; origin?: Origin };

const backTo = ({ sound, origin }: Working): UndoStep => ({ revert: () => sound, origin });

export type WorkingSound = ReturnType<typeof createWorkingSound>;

/** The sound being played and edited, and its undo history. */
export function createWorkingSound(initial: Working, replaced?: Working) {
  const store = createStore(() => ({ ...initial, canUndo: replaced !== undefined }));
  const committed = createSignal();
  const editsReplaced = createSignal();
  const gestures = new Map<string, UndoStep>();
  let history = replaced ? [backTo(replaced)] : [];

  function settle(change: Partial<Working>, steps = history) {
    history = steps.slice(-UNDO_STEPS);
    store.setState({ ...change, canUndo: history.length > 0 });
    committed.fire();
  }

  /** For each move of a drag; `commit` then makes them one undo step. */
  function adjust<T>(field: Field<T>, value: T) {
    const { sound } = store.getState();
    const before = field.get(sound);
    if (equal(before, value)) return;
    if (!gestures.has(field.key)) gestures.set(field.key, { revert: (s) => field.set(s, before) });
    store.setState({ sound: field.set(sound, value) });
  }

  function commit({ key }: { key: string }) {
    const step = gestures.get(key);
    if (!step) return;
    gestures.delete(key);
    const { sound } = store.getState();
    settle({}, equal(step.revert(sound), sound) ? history : [...history, step]);
  }

  function load(next: Working) {
    const { sound, origin } = store.getState();
    if (equal({ sound, origin }, next)) return;
    settle(next, [...history, backTo({ sound, origin })]);
    if (isEdited({ sound, origin })) editsReplaced.fire();
  }

  /** Keeps the sound's label, and those that Undo brings back, true to a preset that has changed. */
  function relabel(presetId: string, change: Partial<Origin>, current = store.getState().origin) {
    const update = (origin: Origin) =>
      origin.presetId === presetId ? { ...origin, ...change } : origin;
    settle(
      { origin: update(current) },
      history.map((step) => ({ ...step, origin: step.origin && update(step.origin) })),
    );
  }

  return {
    store,
    onCommit: committed.subscribe,
    onEditsReplaced: editsReplaced.subscribe,
    adjust,
    commit,
    load,
    relabel,
    loadStarter: (starter: number) => load(fromStarter(starter)),

    markSaved(preset: { id: string; name: string }, saved: Sound) {
      relabel(preset.id, { name: preset.name, saved }, fromPreset(preset, saved).origin);
    },

    set<T>(field: Field<T>, value: T) {
      adjust(field, value);
      commit(field);
    },

    /** Unsaved edits that only loads have come after. They are kept over a restart, for Undo. */
    replacedEdits(): Working | undefined {
      const now = store.getState();
      if (isEdited(now)) return undefined;
      for (const { revert, origin } of [...history].reverse()) {
        const before = origin && { sound: revert(now.sound), origin };
        if (!before || isEdited(before)) return before;
      }
    },

    undo() {
      const step = history.at(-1);
      if (!step) return;
      const { sound, origin } = store.getState();
      settle({ sound: step.revert(sound), origin: step.origin ?? origin }, history.slice(0, -1));
    },
  };
}
