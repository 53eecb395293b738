import { z } from 'zod';

import { linear } from '@/src/patch/parameters';
import { numberWithin } from '@/src/patch/schemaParts';

import { storedValue, type KeyValueStore } from './KeyValueStore';

const VERSION = 1;

export const SENSITIVITY = linear(0.5, 2, 'number', 0.01);
export const DEAD_ZONE = linear(0, 0.2, 'number', 0.01);
export const BUFFER_SIZES = [64, 128, 256, 512, 1024] as const;

export const settingsSchema = z.object({
  version: z.literal(VERSION).default(VERSION),
  motionEnabled: z.boolean().default(true),
  sensitivity: numberWithin(SENSITIVITY).default(1),
  deadZone: numberWithin(DEAD_ZONE).default(0.03),
  neutralX: z.number().default(0),
  neutralY: z.number().default(0),
  calibrated: z.boolean().default(false),
  bufferSize: z.literal(BUFFER_SIZES).default(256),
  // Tilting isn't touching, so the screen would otherwise lock in the middle of playing.
  keepAwake: z.boolean().default(true),
  lastPresetId: z.string().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function storedSettings(store: KeyValueStore) {
  return storedValue<Settings>(store, 'swaytone.settings', {
    read: (content) => settingsSchema.parse(content),
    write: (settings) => settings,
  });
}
