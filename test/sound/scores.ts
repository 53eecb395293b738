import { poseToReading } from '@/dev/devices/poseToReading';
import { playScore } from '@/scripts/score/playScore';
import type { Score, ScoreEvent } from '@/scripts/score/scoreSchema';
import { MOTION_RATE, type Tilt } from '@/src/motion/MotionSource';
import { toPosition } from '@/src/patch/curve';
import { mapParams, PARAMS, type ParamId } from '@/src/patch/parameters';
import type { Direction, ParamSetting, Step } from '@/src/patch/sound';

import { channel } from './measure';

export type Values = Partial<Record<ParamId, number>>;
type Extras = {
  links?: Partial<Record<ParamId, Partial<ParamSetting>>>;
  arp?: object;
  patterns?: object[];
};

/** One sine straight to the amp, with no effects and the shortest envelope. */
const BARE: Values = {
  'oscA.family': 1,
  'oscA.morph': 0,
  'oscA.level': 1,
  'oscA.route': 1,
  'oscB.level': 0,
  'oscB.morph': 0,
  'oscB.fine': 0,
  'amp.attack': 0.001,
  'amp.sustain': 1,
  'amp.release': 0.005,
  'filter.keyTrack': 0,
  'filter.envAmount': 0,
  'fx.reverb.mix': 0,
};

export const SAW: Values = { 'oscA.family': 0, 'oscA.morph': 1 };
export const NOISE: Values = { 'oscA.level': 0, 'noise.level': 1, 'noise.route': 1 };

/** A preset file's content: the bare sine, changed by real values. */
export function patch(values: Values = {}, { links, ...rest }: Extras = {}) {
  const params = mapParams((id) => ({
    value: toPosition(PARAMS[id], values[id] ?? BARE[id] ?? PARAMS[id].default),
    ...links?.[id],
  }));
  return { version: 1, params, ...rest };
}

export function pattern(notes: (number | null)[], step: Partial<Step> = {}, rateDiv = '1/16') {
  const steps = notes.map((note) =>
    note === null ? {} : { on: true, note, lengthSteps: 0.5, ...step },
  );
  return { rateDiv, length: notes.length, steps };
}

export const POSES: Record<Direction, Tilt> = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  back: { x: 0, y: 1 },
  forward: { x: 0, y: -1 },
};

export function tilt(at: number, pose: Tilt): ScoreEvent {
  return { at, accelerometer: { os: 'ios', ...poseToReading(pose) } };
}

/** A reading for each motion sample between two times. */
export function moving(from: number, to: number, poseAt: (seconds: number) => Tilt): ScoreEvent[] {
  return Array.from({ length: Math.round((to - from) * MOTION_RATE) + 1 }, (_, sample) =>
    tilt(from + sample / MOTION_RATE, poseAt(sample / MOTION_RATE)),
  );
}

/** Round and round through all four directions at full tilt. */
export function circling(from: number, to: number, turnsPerSecond: number): ScoreEvent[] {
  return moving(from, to, (seconds) => {
    const angle = 2 * Math.PI * turnsPerSecond * seconds;
    return { x: Math.sin(angle), y: Math.cos(angle) };
  });
}

export function key(note: number, from = 0, to?: number): ScoreEvent[] {
  return [{ at: from, keyDown: note }, ...(to === undefined ? [] : [{ at: to, keyUp: note }])];
}

/** The left channel of a whole score. */
export function hear(score: Score) {
  return channel(playScore(score).renderUntil());
}

export function hearNote(values: Values, note = 69, seconds = 1) {
  return hear({ seconds, preset: patch(values), events: key(note) });
}

/** Every note that a score starts, from the voices' status. */
export function notesPlayed(score: Score): { note: number; frame: number }[] {
  const { engine, renderUntil } = playScore(score);
  const seen = new Map<string, { note: number; frame: number }>();
  for (let step = 1; step <= score.seconds * 200; step++) {
    renderUntil(step / 200);
    for (const { id, note, startedAt, state } of engine.readStatus()!.voices) {
      if (state) seen.set(`${id} ${startedAt}`, { note, frame: startedAt });
    }
  }
  return [...seen.values()].sort((a, b) => a.frame - b.frame || a.note - b.note);
}

export const melody = (score: Score) => notesPlayed(score).map(({ note }) => note);
