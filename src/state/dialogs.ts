import { createStore } from 'zustand/vanilla';

import { readName } from '@/src/patch/names';
import type { Reading } from '@/src/patch/typedValue';

export type Option = { label: string; destructive?: boolean };

type Heading = { title: string; message?: string };
type Question = Heading & { label: string; initial: string; action: string; numeric?: boolean };

/** `submit` returns what is wrong with the text, and the dialog then stays open. */
export type TextDialog = Question & { kind: 'text'; submit(text: string): string | undefined };
export type OptionsDialog = Heading & {
  kind: 'options';
  options: Option[];
  pick(index: number): void;
};
export type Dialog = (TextDialog | OptionsDialog) & { key: number; cancel(): void };

export type Dialogs = ReturnType<typeof createDialogs>;

/** One question at a time. Each resolves to null when it is cancelled. */
export function createDialogs() {
  const store = createStore(() => ({ open: null as Dialog | null }));
  let asked = 0;

  function show<T>(build: (answer: (value: T) => void) => TextDialog | OptionsDialog) {
    store.getState().open?.cancel();
    return new Promise<T | null>((resolve) => {
      const answer = (value: T | null) => {
        store.setState({ open: null });
        resolve(value);
      };
      store.setState({ open: { ...build(answer), key: ++asked, cancel: () => answer(null) } });
    });
  }

  function ask<T>(question: Question, read: (text: string) => Reading<T>) {
    return show<T>((answer) => ({
      ...question,
      kind: 'text',
      submit(text) {
        const reading = read(text);
        if ('problem' in reading) return reading.problem;
        answer(reading.value);
      },
    }));
  }

  function choose<T extends Option>(heading: Heading, options: T[]) {
    return show<T>((answer) => ({
      ...heading,
      kind: 'options',
      options,
      pick: (index) => answer(options[index]),
    }));
  }

  return {
    store,
    ask,
    choose,

    askName: (title: string, initial: string) =>
      ask({ title, initial, label: 'Name', action: 'Save' }, readName),

    async menu(heading: Heading, actions: (Option & { run(): unknown })[]) {
      await (await choose(heading, actions))?.run();
    },

    async confirmDelete(name: string): Promise<boolean> {
      const heading = { title: `Delete “${name}”?`, message: 'This can’t be undone.' };
      return (await choose(heading, [{ label: 'Delete', destructive: true }])) !== null;
    },
  };
}
