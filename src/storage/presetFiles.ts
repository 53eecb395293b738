import { z } from 'zod';

import { InvalidPreset, readPresetContent } from '@/src/patch/presetReader';
import { toPresetContent } from '@/src/patch/presetSchema';
import type { Sound } from '@/src/patch/sound';

import type { FileStore } from './FileStore';
import { createRecordFolder, listedSchema } from './recordFolder';

const summarySchema = listedSchema.extend({ updatedAt: listedSchema.shape.createdAt });

export type PresetSummary = z.infer<typeof summarySchema>;

export function createPresetFiles(files: FileStore) {
  const folder = createRecordFolder(files, 'presets', summarySchema, readPresetContent);
  return {
    open: folder.open,
    remove: folder.remove,
    /** The stored file is also the exported one. */
    uri: (id: string) => files.uri(folder.pathOf(id)),

    save: (summary: PresetSummary, sound: Sound) =>
      folder.save(summary.id, { ...summary, ...toPresetContent(sound) }),

    async readSound(id: string): Promise<Sound> {
      try {
        return readPresetContent(await folder.read(id)).sound;
      } catch (error) {
        if (error instanceof InvalidPreset) await folder.unindex(id);
        throw error;
      }
    },
  };
}
