import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import type { Field } from '@/src/patch/fields';
import type { App } from '@/src/state/app';

import { AT_ONCE, MOVING_PACE, type Pace } from './pace';

export type Source<State> = { subscribe(listener: () => void): () => void; getState(): State };

export const AppContext = createContext<App | null>(null);

/** Whether the surrounding tab or pane is in view. A hidden one stays mounted, but does no work. */
export const ShownContext = createContext<Source<boolean>>(createStore(() => true));

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp was called outside the app root');
  return app;
}

function useSubscribeWhileShown({ subscribe }: Source<unknown>, pace: Pace) {
  const shown = useContext(ShownContext);
  return useCallback(
    (listener: () => void) => {
      const listen = () => subscribe(() => pace.request(listener));
      let stopListening = shown.getState() ? listen() : null;
      const stopWatching = shown.subscribe(() => {
        stopListening?.();
        stopListening = shown.getState() ? listen() : null;
        if (stopListening) listener();
      });
      return () => {
        stopWatching();
        stopListening?.();
        pace.cancel(listener);
      };
    },
    [subscribe, shown, pace],
  );
}

/** Re-renders when the selected value changes. */
export function useSlice<State, T>(
  source: Source<State>,
  select: (state: State) => T,
  pace = AT_ONCE,
): T {
  const subscribe = useSubscribeWhileShown(source, pace);
  return useSyncExternalStore(subscribe, () => select(source.getState()));
}

/** Copies the selected value to a shared value as it changes, with no render. */
export function useLive<State, T extends number | string>(
  source: Source<State>,
  select: (state: State) => T,
  pace = MOVING_PACE,
): SharedValue<T> {
  const subscribe = useSubscribeWhileShown(source, pace);
  const shared = useSharedValue(select(source.getState()));
  // Reading a shared value back would wait for the UI thread.
  const copied = useRef<T>(null);

  useLayoutEffect(() => {
    function copy() {
      const value = select(source.getState());
      if (value !== copied.current) shared.set(value);
      copied.current = value;
    }
    copy();
    return subscribe(copy);
  }, [select, shared, source, subscribe]);

  return shared;
}

/** One place in the working sound, and what sets it as one undo step. */
export function useField<T>(field: Field<T>): [T, (value: T) => void] {
  const { sound } = useApp();
  const value = useSlice(sound.store, (state) => field.get(state.sound));
  return [value, (next) => sound.set(field, next)];
}
