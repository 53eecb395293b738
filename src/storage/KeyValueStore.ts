export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type StoredValue<T> = {
  /** Null when nothing is stored. Rejects when what is stored can't be read. */
  load(): Promise<T | null>;
  save(value: T): Promise<void>;
};

/** One JSON value under one key. */
export function storedValue<T>(
  store: KeyValueStore,
  key: string,
  codec: { read(content: unknown): T; write(value: T): unknown },
): StoredValue<T> {
  return {
    async load() {
      const text = await store.getItem(key);
      if (text === null) return null;
      try {
        return codec.read(JSON.parse(text));
      } catch (error) {
        // The next save takes this key, so what couldn't be read is put aside first.
        await store.setItem(`${key}.unreadable`, text);
        throw error;
      }
    },
    save: (value) => store.setItem(key, JSON.stringify(codec.write(value))),
  };
}
