import { z } from 'zod';

import { PATTERN_COUNT } from '@/src/dsp/protocol';
import { LIMITS } from '@/src/patch/sound';
import { STARTER_SOUNDS } from '@/src/patch/starterSounds';
import { settingsSchema } from '@/src/storage/storedSettings';

const LONGEST_SECONDS = 3600;

const note = z.int().min(LIMITS.note.min).max(LIMITS.note.max);

const actions = z
  .strictObject({
    keyDown: note,
    keyUp: note,
    hold: note,
    accelerometer: z.strictObject({
      os: z.enum(['ios', 'android']),
      x: z.number(),
      y: z.number(),
      z: z.number(),
    }),
    calibrate: z.boolean(),
    sequencer: z.enum(['start', 'stop']),
    pattern: z.int().min(0).lt(PATTERN_COUNT),
    arp: z.looseObject({}),
    load: z.unknown(),
  })
  .partial();

export const scoreSchema = z
  .strictObject({
    seconds: z.number().positive().max(LONGEST_SECONDS),
    preset: z.unknown().optional(),
    starter: z.int().min(0).lt(STARTER_SOUNDS.length).optional(),
    settings: settingsSchema.prefault({}),
    events: z.array(actions.extend({ at: z.number().min(0) })).default([]),
  })
  .refine(({ preset, starter }) => preset === undefined || starter === undefined, {
    error: 'Give "preset" or "starter", not both',
  });

export type Score = z.input<typeof scoreSchema>;
export type ScoreEvent = z.output<typeof scoreSchema>['events'][number];
