import { createStore } from 'zustand/vanilla';

import type { Settings } from '@/src/storage/storedSettings';

import { createSignal } from './signal';

export {
  BUFFER_SIZES,
  DEAD_ZONE,
  DEFAULT_SETTINGS,
  SENSITIVITY,
} from '@/src/storage/storedSettings';

export type SettingsState = ReturnType<typeof createSettings>;

export function createSettings(initial: Settings) {
  const store = createStore(() => initial);
  const committed = createSignal();
  return {
    store,
    onCommit: committed.subscribe,
    /** For each move of a drag; `commit` follows when the finger lifts. */
    adjust: (change: Partial<Settings>) => store.setState(change),
    commit: committed.fire,
    set(change: Partial<Settings>) {
      store.setState(change);
      committed.fire();
    },
  };
}
