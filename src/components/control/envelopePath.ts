import { ENVELOPE_UNDERSHOOT } from '@/src/dsp/protocol';
import type { ParamId } from '@/src/patch/parameters';

export type EnvelopeName = 'amp' | 'filter';

const WIDTH = 320;
const HEIGHT = 64;
const FALL_POINTS = 12;

export const ENVELOPE_BOX = `-2 -3 ${WIDTH + 4} ${HEIGHT + 6}`;

/** A stage is as wide as its slider is far along, since its time spans four orders of magnitude. */
function stageWidth(position: number): number {
  return WIDTH * (0.01 + 0.28 * position);
}

function point(x: number, level: number): string {
  return `${x.toFixed(1)} ${((1 - level) * HEIGHT).toFixed(1)}`;
}

/** The engine's exponential fall. */
function fall(x: number, width: number, from: number, to: number): string[] {
  return Array.from({ length: FALL_POINTS + 1 }, (_, index) => {
    const progress = (index / FALL_POINTS) ** 1.5;
    const top = 1 + ENVELOPE_UNDERSHOOT;
    const left = top * (ENVELOPE_UNDERSHOOT / top) ** progress - ENVELOPE_UNDERSHOOT;
    return point(x + width * progress, to + (from - to) * left);
  });
}

export function envelopePath(envelope: EnvelopeName, positionOf: (id: ParamId) => number): string {
  const attack = stageWidth(positionOf(`${envelope}.attack`));
  const decay = stageWidth(positionOf(`${envelope}.decay`));
  const release = stageWidth(positionOf(`${envelope}.release`));
  const sustain = positionOf(`${envelope}.sustain`);
  const points = [
    point(0, 0),
    ...fall(attack, decay, 1, sustain),
    ...fall(WIDTH - release, release, sustain, 0),
  ];
  return `M${points.join('L')}`;
}
