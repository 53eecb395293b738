import { MARGIN, TOUCH } from '@/src/theme/metrics';

export const THUMB = 28;

/** The band of a slider that answers to a tap, and where the track lies in it. */
export const TRACK_ZONE = TOUCH;
export const TRACK_CENTRE = 17;
export const TRACK_INSET = MARGIN + THUMB / 2;
