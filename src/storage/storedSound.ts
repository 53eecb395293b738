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

/** The working sound, with its name and where it came from. */
export type StoredSound = z.infer<typeof labelSchema> & { sound: Sound };

export function storedSound(store: KeyValueStore) {
  return storedValue<StoredSound>(store, 'swaytone.sound', {
    read: (content) => ({ ...labelSchema.parse(content), sound: readPresetContent(content).sound }),
    write: ({ sound, ...label }) => ({ ...label, ...toPresetContent(sound) }),
  });
}
