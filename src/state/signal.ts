/** Tells listeners that something happened. Unlike a store, it allocates nothing when it fires. */
export function createSignal() {
  const listeners = new Set<() => void>();
  const call = (listener: () => void) => listener();
  return {
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    fire: () => listeners.forEach(call),
  };
}
