import { z } from 'zod';

import { PATTERN_COUNT, STEP_COUNT } from '@/src/dsp/protocol';

import { tidy, toPosition, toReal } from './curve';
import { DIVISIONS, SCALE_IDS } from './music';
import { AMOUNT_RANGE, mapParams, PARAMS, type ParamId } from './parameters';
import { numberWithin, wholeWithin } from './schemaParts';
import { BLANK_SOUND, LIMITS, REST, type Sound } from './sound';

export const PRESET_VERSION = 1;

function perStep<T>(item: z.ZodType<T>, filler: T) {
  return z
    .array(item)
    .prefault([])
    .transform((items) => Array.from({ length: STEP_COUNT }, (_, step) => items[step] ?? filler));
}

const amount = numberWithin(AMOUNT_RANGE).default(0);
const share = numberWithin(LIMITS.share);

const settingSchema = z
  .object({ value: share.optional(), left: amount, right: amount, back: amount, forward: amount })
  .prefault({});

const blankArp = BLANK_SOUND.arp;
const arpSchema = z.object({
  enabled: z.boolean().default(blankArp.enabled),
  syncDiv: z.enum(DIVISIONS).default(blankArp.syncDiv),
  msOffset: z.number().optional(),
  steps: wholeWithin(LIMITS.steps).default(blankArp.steps),
  transpose: perStep(wholeWithin(LIMITS.transpose), blankArp.transpose[0]),
  gate: perStep(share, blankArp.gate[0]),
  resetEnabled: z.boolean().default(blankArp.resetEnabled),
  resetBars: wholeWithin(LIMITS.resetBars).default(blankArp.resetBars),
  scaleLock: z.boolean().default(blankArp.scaleLock),
  root: wholeWithin(LIMITS.root).default(blankArp.root),
  scale: z.enum(SCALE_IDS).default(blankArp.scale),
});

const stepSchema = z.object({
  on: z.boolean().default(REST.on),
  note: wholeWithin(LIMITS.note).default(REST.note),
  velocity: share.default(REST.velocity),
  lengthSteps: numberWithin(LIMITS.lengthSteps).default(REST.lengthSteps),
});

const [blankPattern] = BLANK_SOUND.patterns;
const patternsSchema = z
  .array(
    z.object({
      index: wholeWithin({ min: 0, max: PATTERN_COUNT - 1 }).optional(),
      rateDiv: z.enum(DIVISIONS).default(blankPattern.rateDiv),
      length: wholeWithin(LIMITS.steps).default(blankPattern.length),
      steps: perStep(stepSchema, REST),
    }),
  )
  .transform((given) => given.map((pattern, place) => ({ index: place, ...pattern })))
  .refine((given) => new Set(given.map(({ index }) => index)).size === given.length, {
    error: `needs a different index, 0 to ${PATTERN_COUNT - 1}, for each pattern`,
  });

/** From a file's content to a sound: unknown keys are dropped and missing parts filled in. */
export const presetSchema = z
  .object({
    name: z.string().optional(),
    params: z.object(mapParams(() => settingSchema)),
    arp: arpSchema.prefault({}),
    patterns: patternsSchema.prefault([]),
    bpm: z.number().optional(),
  })
  .transform(({ name, params, arp: { msOffset, ...arp }, patterns, bpm }) => {
    const ownFields: Partial<Record<ParamId, number>> = {
      'arp.msOffset': msOffset,
      'seq.bpm': bpm,
    };
    const sound: Sound = {
      params: mapParams((id) => {
        const { value = BLANK_SOUND.params[id].value, ...amounts } = params[id];
        const real = ownFields[id];
        return { value: real === undefined ? value : toPosition(PARAMS[id], real), ...amounts };
      }),
      arp,
      patterns: BLANK_SOUND.patterns.map(
        (blank) => patterns.find(({ index }) => index === blank.index) ?? blank,
      ),
    };
    return { name, sound };
  });

/** The other way. Tempo and arp offset are written once, in their own fields and units. */
export function toPresetContent({ params, arp, patterns }: Sound) {
  const { value: tempo, ...tempoAmounts } = params['seq.bpm'];
  const { value: offset, ...offsetAmounts } = params['arp.msOffset'];
  return {
    version: PRESET_VERSION,
    bpm: tidy(toReal(PARAMS['seq.bpm'], tempo)),
    params: { ...params, 'arp.msOffset': offsetAmounts, 'seq.bpm': tempoAmounts },
    arp: { ...arp, msOffset: tidy(toReal(PARAMS['arp.msOffset'], offset)) },
    patterns,
  };
}
