import { createStore } from 'zustand/vanilla';

import { InvalidPreset } from '@/src/patch/presetReader';

type Notice = { kind: 'info' | 'problem'; title: string; detail?: string };

export type Notices = ReturnType<typeof createNotices>;

const STORAGE_ADVICE = 'Check that the phone has free space, then try again.';

/** It only says that something worked, so nothing is lost if it goes unread. */
export const isConfirmation = ({ kind, detail }: Notice) => kind === 'info' && !detail;

export function createNotices() {
  const store = createStore(() => ({ latest: null as Notice | null }));
  const post = (kind: Notice['kind']) => (title: string, detail?: string) =>
    store.setState({ latest: { kind, title, detail } });
  const problem = post('problem');

  return {
    store,
    info: post('info'),
    problem,

    dropConfirmation() {
      const { latest } = store.getState();
      if (latest && isConfirmation(latest)) store.setState({ latest: null });
    },

    /** Wraps work on files, so that a failure is shown under `title` instead of thrown. */
    guarded<Args extends unknown[]>(
      title: string,
      work: (...args: Args) => Promise<unknown>,
      advice = STORAGE_ADVICE,
    ) {
      return async (...args: Args) => {
        try {
          await work(...args);
        } catch (error) {
          problem(title, error instanceof InvalidPreset ? error.reason : advice);
        }
      };
    },
  };
}
