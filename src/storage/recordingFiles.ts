import { z } from 'zod';

import { framesToMs, WAV_FRAME_BYTES, WAV_HEADER_BYTES, wavHeader } from '@/src/audio/wavFormat';
import { SAMPLE_RATE } from '@/src/dsp/protocol';
import { freeName } from '@/src/patch/names';

import type { FileStore } from './FileStore';
import {
  createRecordFolder,
  idsEndingIn,
  listedSchema,
  timeOfId,
  type Listing,
} from './recordFolder';

const VERSION = 1;
const AUDIO = '.wav';

const versionSchema = z.object({ version: z.literal(VERSION) });
const recordSchema = listedSchema.extend({ durationMs: z.int().min(0), sampleRate: z.int() });

type StoredRecord = z.infer<typeof recordSchema>;
export type Recording = StoredRecord & { fileUri: string };

/** Each take is a WAV file and, once that is whole, a record beside it. */
export function createRecordingFiles(files: FileStore) {
  const folder = createRecordFolder(files, 'recordings', recordSchema, versionSchema.parse);
  const audioPath = (id: string) => folder.pathOf(id, AUDIO);
  const locate = (record: StoredRecord): Recording => ({
    ...record,
    fileUri: files.uri(audioPath(record.id)),
  });

  async function save({ id, name, durationMs, sampleRate, createdAt }: StoredRecord) {
    const record = { id, name, durationMs, sampleRate, createdAt };
    await folder.save(id, { version: VERSION, ...record });
    return locate(record);
  }

  function keep(id: string, name: string, frames: number) {
    const durationMs = framesToMs(frames);
    return save({ id, name, durationMs, sampleRate: SAMPLE_RATE, createdAt: timeOfId(id) });
  }

  /** The audio goes first: left alone, it would come back as a recovered take. */
  async function remove(id: string) {
    await files.remove(audioPath(id));
    await folder.remove(id);
  }

  /** A crash leaves the audio under a header that says it is empty. */
  async function repair(id: string, others: Recording[]): Promise<Recording[]> {
    const size = await files.size(audioPath(id));
    const frames = Math.floor((size - WAV_HEADER_BYTES) / WAV_FRAME_BYTES);
    if (frames <= 0) {
      await remove(id);
      return [];
    }
    await files.writeAt(audioPath(id), 0, wavHeader(frames));
    const name = freeName(others, (count) => `Recovered take ${count}`);
    return [await keep(id, name, frames)];
  }

  return {
    save,
    keep,
    remove,
    writeAudio: (id: string, offset: number, bytes: Uint8Array) =>
      files.writeAt(audioPath(id), offset, bytes),

    /** Call it once, before the first take. */
    async open(): Promise<Listing<Recording>> {
      const listing = await folder.open();
      const audio = new Set(idsEndingIn(listing.names, AUDIO));
      const items = listing.items.filter(({ id }) => audio.has(id)).map(locate);
      let { damaged } = listing;

      listing.ids.forEach((id) => audio.delete(id));
      for (const id of audio) {
        try {
          items.push(...(await repair(id, items)));
        } catch {
          damaged++;
        }
      }
      return { items, damaged };
    },
  };
}
