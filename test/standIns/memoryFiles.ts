import type { FileStore } from '@/src/storage/FileStore';
import type { KeyValueStore } from '@/src/storage/KeyValueStore';

type Disk = Map<string, Buffer>;

/**
 * Files in a map. Changes happen in the same unsafe steps as on a phone, and the app can be made
 * to die before any one of them.
 */
export function createMemoryFiles(disk: Disk = new Map()) {
  const faults = { stepsUntilCrash: Infinity, failWrites: false, freeBytes: null as number | null };
  const hasCrashed = () => faults.stepsUntilCrash < 0;

  async function step(change: () => unknown) {
    faults.stepsUntilCrash--;
    if (hasCrashed()) await new Promise(() => {});
    change();
  }

  function contentsOf(path: string): Buffer {
    const contents = disk.get(path);
    if (!contents) throw new Error(`No such file: ${path}`);
    return contents;
  }

  function put(path: string, offset: number, bytes: Uint8Array) {
    const old = disk.get(path) ?? Buffer.alloc(0);
    disk.set(
      path,
      Buffer.concat([old.subarray(0, offset), bytes, old.subarray(offset + bytes.length)]),
    );
  }

  async function writeAt(path: string, offset: number, bytes: Uint8Array) {
    await step(() => put(path, offset, bytes.subarray(0, bytes.length / 2 - 1)));
    if (faults.failWrites) throw new Error('No space left on device');
    await step(() => put(path, offset, bytes));
  }

  const files: FileStore = {
    list: async (folder) =>
      [...disk.keys()]
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => path.slice(folder.length + 1)),
    read: async (path) => contentsOf(path),
    size: async (path) => contentsOf(path).length,
    async write(path, bytes) {
      await step(() => disk.set(path, Buffer.alloc(0)));
      await writeAt(path, 0, bytes);
    },
    writeAt,
    async move(from, to) {
      await step(() => disk.delete(to));
      await step(() => disk.set(to, contentsOf(from)).delete(from));
    },
    remove: (path) => step(() => disk.delete(path)),
    uri: (path) => path,
    freeBytes: async () => faults.freeBytes,
  };

  return { ...files, disk, faults, hasCrashed };
}

export function createMemoryKeyValue(values = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}
