import { z } from 'zod';

import { parseJsonFile } from '@/src/patch/presetReader';

import type { FileStore } from './FileStore';

const RECORD = '.json';
const UNFINISHED = '.saving';

export const listedSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.iso.datetime({ offset: true }),
});
export type Listed = z.infer<typeof listedSchema>;

export type Listing<T> = { items: T[]; damaged: number };

/** Begins with the time, so that a take can be dated even when its record was never written. */
export function newId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}

export function timeOfId(id: string): string {
  const time = new Date(parseInt(id, 36));
  return (time.getTime() <= Date.now() ? time : new Date()).toISOString();
}

export function idsEndingIn(names: string[], ending: string): string[] {
  return names.filter((name) => name.endsWith(ending)).map((name) => name.slice(0, -ending.length));
}

/**
 * A folder of JSON files named by id. A save is written beside its file and then moved over it,
 * so that a crash leaves the old record or the new one, whole.
 *
 * The index saves opening every file for a listing. It is only a cache: a record leaves it before
 * it changes, and whatever it lacks is read from the files.
 */
export function createRecordFolder<T extends Listed>(
  files: FileStore,
  folder: string,
  summarySchema: z.ZodType<T>,
  /** Throws when a file's content is damaged. */
  check: (content: unknown) => unknown,
) {
  const indexPath = `${folder}/index.cache`;
  const pathOf = (id: string, ending = RECORD) => `${folder}/${id}${ending}`;
  const read = async (id: string, ending = RECORD) =>
    parseJsonFile(await files.read(pathOf(id, ending)));
  const write = (path: string, json: string) => files.write(path, new TextEncoder().encode(json));
  const writeIndex = (entries: T[]) => write(indexPath, JSON.stringify(entries));
  let index: T[] = [];

  async function summarise(id: string, ending = RECORD): Promise<T | null> {
    try {
      const content = await read(id, ending);
      check(content);
      return { ...summarySchema.parse(content), id };
    } catch {
      return null;
    }
  }

  async function readIndex(): Promise<T[]> {
    try {
      const text = new TextDecoder().decode(await files.read(indexPath));
      return z.array(summarySchema).parse(JSON.parse(text));
    } catch {
      return [];
    }
  }

  async function finishInterruptedSaves(): Promise<string[]> {
    const names = await files.list(folder);
    const interrupted = idsEndingIn(names, UNFINISHED);
    for (const id of interrupted) {
      if (await summarise(id, UNFINISHED)) await files.move(pathOf(id, UNFINISHED), pathOf(id));
      else await files.remove(pathOf(id, UNFINISHED));
    }
    return interrupted.length > 0 ? files.list(folder) : names;
  }

  async function unindex(id: string) {
    const rest = index.filter((entry) => entry.id !== id);
    if (rest.length === index.length) return;
    await writeIndex(rest);
    index = rest;
  }

  return {
    pathOf,
    read,
    unindex,

    /** Call it once, before any change. A damaged file is counted and left where it is. */
    async open(): Promise<Listing<T> & { names: string[]; ids: string[] }> {
      const names = await finishInterruptedSaves();
      const ids = idsEndingIn(names, RECORD);
      const known = new Map((await readIndex()).map((entry) => [entry.id, entry]));
      index = [];
      for (const id of ids) {
        const item = known.get(id) ?? (await summarise(id));
        if (item) index.push(item);
      }
      // With a full disk the listing is still right; the next one is only slower.
      if (index.some(({ id }) => !known.has(id))) await writeIndex(index).catch(() => {});
      return { items: index, damaged: ids.length - index.length, names, ids };
    },

    async save(id: string, content: unknown) {
      await unindex(id);
      await write(pathOf(id, UNFINISHED), JSON.stringify(content, null, 2));
      await files.move(pathOf(id, UNFINISHED), pathOf(id));
    },

    async remove(id: string) {
      await files.remove(pathOf(id, UNFINISHED));
      await files.remove(pathOf(id));
    },
  };
}
