import type { Direction } from '@/src/patch/sound';

export const DIRECTION_SIGNS: Record<Direction, string> = {
  left: '← Left',
  right: '→ Right',
  back: '↓ Back',
  forward: '↑ Forward',
};
