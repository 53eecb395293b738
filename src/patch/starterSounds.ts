import { toPosition } from './curve';
import type { Division } from './music';
import { mapParams, PARAMS, type ParamId } from './parameters';
import { BLANK_SOUND, REST, type ArpSettings, type Direction, type Sound } from './sound';

type Recipe = {
  /** Real values, where they differ from the table's. */
  values?: Partial<Record<ParamId, number>>;
  links: Record<Direction, Partial<Record<ParamId, number>>>;
  arp?: Partial<ArpSettings>;
  /** Pattern 1. */
  riff: { rate: Division; hold: number; notes: (number | null)[] };
};

const _ = null;

function starter(name: string, { values, links, arp, riff }: Recipe) {
  const [first, ...empty] = BLANK_SOUND.patterns;
  const steps = riff.notes.map((note, step) =>
    note === null
      ? REST
      : { on: true, note, velocity: step % 4 === 0 ? 1 : 0.8, lengthSteps: riff.hold },
  );
  const sound: Sound = {
    params: mapParams((id) => ({
      value: toPosition(PARAMS[id], values?.[id] ?? PARAMS[id].default),
      left: links.left[id] ?? 0,
      right: links.right[id] ?? 0,
      back: links.back[id] ?? 0,
      forward: links.forward[id] ?? 0,
    })),
    arp: { ...BLANK_SOUND.arp, ...arp },
    patterns: [{ ...first, rateDiv: riff.rate, steps }, ...empty],
  };
  return { name, sound };
}

/** Read-only, and not saved presets. The first is the default sound. */
export const STARTER_SOUNDS = [
  starter('Default', {
    links: {
      left: { 'fm.amount': 0.5 },
      right: { 'filter.freq': 0.36 },
      back: { 'fx.reverb.mix': 0.56 },
      forward: { 'voice.downsample': 0.75 },
    },
    riff: {
      rate: '1/16',
      hold: 1,
      notes: [57, _, 64, 57, _, 69, _, 67, 64, _, 60, 62, _, 64, 55, _],
    },
  }),

  starter('Glass Choir', {
    values: {
      'oscA.morph': 0.7,
      'oscA.fine': -6,
      'oscB.coarse': 12,
      'oscB.level': 0.35,
      'amp.attack': 0.25,
      'amp.sustain': 0.9,
      'amp.release': 2,
      'filter.freq': 700,
      'filter.resonance': 0.15,
      'filter.envAmount': 0,
      'fx.formant.vowel': 3,
      'fx.formant.mix': 0.55,
      'fx.delay.pitch': 12,
      'fx.delay.time': 0.42,
      'fx.delay.feedback': 0.5,
      'fx.delay.mix': 0.12,
      'fx.reverb.size': 0.7,
      'fx.reverb.mix': 0.25,
      'master.volume': 0.7,
      'seq.bpm': 84,
    },
    links: {
      left: { 'fx.formant.vowel': -0.75, 'fx.formant.mix': 0.45 },
      right: { 'filter.freq': 0.24, 'fx.formant.mix': -0.23, 'oscA.morph': 0.23 },
      back: { 'fx.reverb.mix': 0.62, 'fx.reverb.size': 0.25 },
      forward: { 'fx.delay.mix': 0.55 },
    },
    riff: {
      rate: '1/8',
      hold: 3,
      notes: [57, _, 64, _, 72, _, 71, _, 53, _, 60, _, 69, _, 67, _],
    },
  }),

  starter('Wah Bass', {
    values: {
      'oscA.morph': 1,
      'oscA.coarse': -12,
      'oscB.coarse': -12,
      'oscB.fine': 0,
      'oscB.route': 1,
      'amp.sustain': 0.7,
      'amp.release': 0.09,
      'filter.freq': 240,
      'filter.resonance': 0.55,
      'filter.keyTrack': 0.25,
      'filter.envAmount': 1.8,
      'filter.decay': 0.35,
      'filter.sustain': 0.15,
      'fx.delay.time': 0.277,
      'fx.reverb.mix': 0.04,
      'master.volume': 0.9,
      'seq.bpm': 108,
    },
    links: {
      left: { 'fm.amount': 0.7, 'oscB.morph': 0.6 },
      right: { 'filter.freq': 0.4 },
      back: { 'fx.delay.mix': 0.45, 'fx.reverb.mix': 0.25 },
      forward: { 'voice.downsample': 0.9 },
    },
    riff: {
      rate: '1/16',
      hold: 0.75,
      notes: [52, _, 52, 64, _, 62, 52, _, 55, _, 55, 57, _, 59, 62, 50],
    },
  }),

  starter('Talk Box', {
    values: {
      'oscA.morph': 1,
      'oscB.morph': 1,
      'oscB.coarse': -12,
      'oscB.fine': 3,
      'oscB.level': 0.7,
      'amp.attack': 0.015,
      'amp.sustain': 1,
      'amp.release': 0.15,
      'pitchEnv.amount': -2,
      'pitchEnv.decay': 0.12,
      'filter.freq': 750,
      'filter.resonance': 0.05,
      'filter.keyTrack': 0,
      'filter.envAmount': -1,
      'filter.attack': 0.001,
      'filter.decay': 0.25,
      'filter.sustain': 0,
      'fx.formant.vowel': 1,
      'fx.formant.mix': 1,
      'fx.delay.time': 0.45,
      'fx.delay.feedback': 0.5,
      'fx.reverb.mix': 0.04,
      'master.volume': 0.68,
      'seq.bpm': 100,
    },
    links: {
      left: { 'fx.formant.vowel': -0.25 },
      right: { 'fx.formant.vowel': 0.75 },
      back: { 'fx.delay.mix': 0.48, 'fx.reverb.mix': 0.4 },
      forward: { 'fm.amount': 0.8, 'voice.downsample': 0.7 },
    },
    riff: {
      rate: '1/16',
      hold: 1.75,
      notes: [55, _, 58, _, 60, _, _, 62, _, 60, _, 58, _, _, 53, _],
    },
  }),

  starter('Star Steps', {
    values: {
      'oscA.family': 1,
      'oscA.morph': 0.6,
      'oscA.level': 1,
      'oscB.morph': 0,
      'oscB.coarse': 12,
      'oscB.fine': 0,
      'amp.attack': 0.002,
      'amp.sustain': 0.6,
      'amp.release': 0.2,
      'filter.freq': 700,
      'filter.keyTrack': 0.8,
      'filter.decay': 0.2,
      'fx.delay.time': 0.357,
      'fx.delay.feedback': 0.45,
      'fx.delay.mix': 0.15,
      'fx.reverb.size': 0.6,
      'fx.reverb.mix': 0.05,
      'master.volume': 1,
      'seq.bpm': 126,
    },
    links: {
      left: { 'arp.msOffset': 0.08 },
      right: { 'fm.amount': 0.4, 'filter.freq': 0.2 },
      back: { 'fx.reverb.mix': 0.6, 'amp.release': 0.2 },
      forward: { 'seq.bpm': 0.5 },
    },
    arp: {
      enabled: true,
      steps: 8,
      transpose: [0, 7, 12, 3, 15, 7, 19, 12, 0, 0, 0, 0, 0, 0, 0, 0],
      resetEnabled: true,
      scaleLock: true,
      root: 9,
      scale: 'minorPentatonic',
    },
    riff: {
      rate: '1/4',
      hold: 4,
      notes: [57, _, _, _, 60, _, _, _, 55, _, _, _, 52, _, _, _],
    },
  }),

  starter('Pocket Arcade', {
    values: {
      'oscA.family': 1,
      'oscA.morph': 0.8,
      'oscA.level': 0.7,
      'oscB.family': 0,
      'oscB.morph': 0,
      'oscB.coarse': -12,
      'oscB.fine': 0,
      'oscB.level': 0.45,
      'oscB.route': 1,
      'amp.attack': 0.001,
      'amp.sustain': 0.7,
      'amp.release': 0.12,
      'pitchEnv.decay': 0.2,
      'filter.resonance': 0.1,
      'voice.downsample': 6,
      'voice.delay.time': 0.16,
      'voice.delay.feedback': 0.5,
      'fx.reverb.mix': 0,
      'fx.bitDepth': 5,
      'seq.bpm': 140,
    },
    links: {
      left: { 'voice.downsample': 0.42, 'fx.bitDepth': -0.2 },
      right: { 'oscA.coarse': 0.25, 'filter.freq': 0.2 },
      back: { 'voice.delay.mix': 0.5, 'fx.reverb.mix': 0.3 },
      forward: { 'noise.level': 0.9, 'pitchEnv.amount': 0.25, 'filter.freq': 0.2 },
    },
    riff: {
      rate: '1/16',
      hold: 0.75,
      notes: [60, 60, _, 67, 64, _, 72, _, 58, 58, _, 65, 62, _, 70, 67],
    },
  }),
];
