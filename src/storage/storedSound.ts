import { z } from 'zod';

import { readPresetContent } from '@/src/patch/presetReader';
import { toPresetContent } from '@/src/patch/presetSchema';
import type { Sound } from '@/src/patch/sound';

import { storedValue, type KeyValueStore } from './KeyValueStore';

const labelSchema = z.object({
  name: z.string(),
  presetId: z.string().nullable(),
  starter: z.number().nullable(),
  edited: z.boolean(),
});

/** The working sound, its name and where it came from; and the unsaved one that it replaced. */
export type StoredSound = z.infer<typeof labelSchema> & { sound: Sound; replaced?: StoredSound };

const storedSchema = labelSchema.extend({ replaced: z.unknown().optional() });

function read(content: unknown): StoredSound {
  const { replaced, ...label } = storedSchema.parse(content);
  const { sound } = readPresetContent(content);
  return { ...label, sound, replaced: replaced ? read(replaced) : undefined };
}

function write({ sound, replaced, ...label }: StoredSound): object {
  return { ...label, ...toPresetContent(sound), replaced: replaced && write(replaced) };
}

export function storedSound(store: KeyValueStore) {
  return storedValue(store, 'swaytone.sound', { read, write });
}
