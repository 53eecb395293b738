import { clamp } from '@/src/patch/curve';
import { OCTAVE } from '@/src/patch/music';
import { TOUCH } from '@/src/theme/metrics';

export type Box = { left: number; top: number; width: number; height: number };

/** A key or its hold button. `offset` is in semitones above the lowest key. */
export type Pad = { kind: 'key' | 'hold'; offset: number; black: boolean; box: Box };

export const KEY_COUNT = 2 * OCTAVE;

const WHITE_KEYS = 7;
/** Each pitch's centre, in white keys from the left. A black key stands on a whole number. */
const CENTRES = [0.5, 1, 1.5, 2, 2.5, 3.5, 4, 4.5, 5, 5.5, 6, 6.5];
const BLACK_WIDTH = 0.72;
const BLACK_HEIGHT = 0.58;
const SHORTEST_HOLD = 32;
const ROW_GAP = 4;

/** Two rows of an octave, the higher on top. The boxes leave no gaps for a finger to fall into. */
export function layOutKeyboard(width: number, height: number): Pad[] {
  const keyWidth = width / WHITE_KEYS;
  const rowHeight = (height - ROW_GAP) / 2;
  const holdHeight = clamp(Math.round(rowHeight * 0.19), SHORTEST_HOLD, TOUCH);
  const keyHeight = rowHeight - 2 * holdHeight;

  const pads = Array.from({ length: KEY_COUNT }, (_, offset): Pad[] => {
    const centre = CENTRES[offset % OCTAVE];
    const black = Number.isInteger(centre);
    const keyTop = (offset < OCTAVE ? rowHeight + ROW_GAP : 0) + holdHeight;
    const box = (share: number, top: number, boxHeight: number): Box => ({
      left: (centre - share / 2) * keyWidth,
      top,
      width: share * keyWidth,
      height: boxHeight,
    });
    const key = black
      ? box(BLACK_WIDTH, keyTop, keyHeight * BLACK_HEIGHT)
      : box(1, keyTop, keyHeight);
    const hold = box(1, black ? keyTop - holdHeight : keyTop + keyHeight, holdHeight);
    return [
      { kind: 'key', offset, black, box: key },
      { kind: 'hold', offset, black, box: hold },
    ];
  });
  return pads.flat();
}

export function padAt(pads: Pad[], x: number, y: number): Pad | undefined {
  const under = pads.filter(
    ({ box }) =>
      x >= box.left && x < box.left + box.width && y >= box.top && y < box.top + box.height,
  );
  return under.find(({ black }) => black) ?? under[0];
}
