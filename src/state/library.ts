import { createStore } from 'zustand/vanilla';

import type { Listed, Listing } from '@/src/storage/recordFolder';

export type LibraryState<T> = Listing<T> & { phase: 'loading' | 'ready' | 'failed' };

function newestFirst<T extends Listed>(items: T[]): T[] {
  return [...items].sort(
    (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
  );
}

/** A list of stored things. It is read when first needed, so a large one doesn't slow the launch. */
export function createLibrary<T extends Listed>(read: () => Promise<Listing<T>>) {
  const store = createStore<LibraryState<T>>(() => ({ phase: 'loading', items: [], damaged: 0 }));
  const without = (id: string) => store.getState().items.filter((item) => item.id !== id);
  let reading: Promise<void> | null = null;

  async function readOnce() {
    try {
      const { items, damaged } = await read();
      store.setState({ phase: 'ready', items: newestFirst(items), damaged });
    } catch (error) {
      reading = null;
      store.setState({ phase: 'failed' });
      throw error;
    }
  }

  async function items(): Promise<T[]> {
    await (reading ??= readOnce());
    return store.getState().items;
  }

  return {
    store,
    items,
    /** For a screen, which shows a failure from the store's phase. */
    open: () =>
      items().then(
        () => {},
        () => {},
      ),
    put: (item: T) => store.setState({ items: newestFirst([item, ...without(item.id)]) }),
    drop: (id: string) => store.setState({ items: without(id) }),
  };
}
