import { z } from 'zod';

import { clamp } from './curve';

type Limits = { min: number; max: number };

// Stored and imported numbers are clamped, not refused.

export const numberWithin = ({ min, max }: Limits) =>
  z.number().transform((value) => clamp(value, min, max));

export const wholeWithin = ({ min, max }: Limits) =>
  z.number().transform((value) => Math.round(clamp(value, min, max)) + 0);
