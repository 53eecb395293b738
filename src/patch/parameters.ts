import { Param } from '@/src/dsp/protocol';

export type Unit =
  | 'percent'
  | 'hertz'
  | 'seconds'
  | 'milliseconds'
  | 'semitones'
  | 'cents'
  | 'octaves'
  | 'times'
  | 'bits'
  | 'bpm'
  | 'vowel'
  | 'choice'
  | 'steps'
  | 'number'
  | 'amount';

/** `min`, `max` and `grain` are in the engine's units, where 100% is 1. */
export type Range = {
  min: number;
  max: number;
  unit: Unit;
  curve: 'linear' | 'exponential';
  /** What a drag rounds to. Typing and tilt reach the values between, unless `stepped`. */
  grain?: number;
  stepped?: boolean;
  /** The names of the whole values, from `min` up. */
  choices?: readonly string[];
};

type ParamSpec = Range & {
  engineParam: Param;
  /** Stands alone: "Filter frequency". */
  name: string;
  /** Stands in its section: "Frequency". */
  label: string;
  default: number;
};

export function linear(min: number, max: number, unit: Unit, grain?: number): Range {
  return { min, max, unit, curve: 'linear', grain };
}

function exponential(min: number, max: number, unit: Unit): Range {
  return { min, max, unit, curve: 'exponential' };
}

export function whole(min: number, max: number, unit: Unit): Range {
  return { ...linear(min, max, unit, 1), stepped: true };
}

function row(engineParam: Param, name: string, label: string, range: Range, initial: number) {
  return { ...range, engineParam, name, label, default: initial } satisfies ParamSpec;
}

export const AMOUNT_RANGE = linear(-1, 1, 'amount', 0.01);

const SHARE = linear(0, 1, 'percent');
const FEEDBACK = linear(0, 0.95, 'percent');
const FAMILY = { ...whole(0, 1, 'choice'), choices: ['Tri–saw', 'Sine–square'] };
const ROUTE = { ...whole(0, 1, 'choice'), choices: ['Filter', 'Amp'] };
const VOWEL = { ...linear(0, 4, 'vowel'), choices: ['A', 'E', 'I', 'O', 'U'] };
const COARSE = whole(-24, 24, 'semitones');
const FINE = linear(-100, 100, 'cents', 1);
const ATTACK = exponential(0.001, 5, 'seconds');
const DECAY = exponential(0.005, 5, 'seconds');
const RELEASE = exponential(0.005, 10, 'seconds');

/** Ids, ranges and curves are part of the preset format: changing one needs a new version. */
// prettier-ignore
export const PARAMS = {
  'oscA.family':          row(Param.OscAFamily,         'Osc A shape',           'Shape',           FAMILY, 0),
  'oscA.morph':           row(Param.OscAMorph,          'Osc A morph',           'Morph',           SHARE, 0.9),
  'oscA.coarse':          row(Param.OscACoarse,         'Osc A coarse tune',     'Coarse tune',     COARSE, 0),
  'oscA.fine':            row(Param.OscAFine,           'Osc A fine tune',       'Fine tune',       FINE, 0),
  'oscA.level':           row(Param.OscALevel,          'Osc A level',           'Level',           SHARE, 0.9),
  'oscA.route':           row(Param.OscARoute,          'Osc A route',           'Route',           ROUTE, 0),
  'oscB.family':          row(Param.OscBFamily,         'Osc B shape',           'Shape',           FAMILY, 1),
  'oscB.morph':           row(Param.OscBMorph,          'Osc B morph',           'Morph',           SHARE, 0.2),
  'oscB.coarse':          row(Param.OscBCoarse,         'Osc B coarse tune',     'Coarse tune',     COARSE, 0),
  'oscB.fine':            row(Param.OscBFine,           'Osc B fine tune',       'Fine tune',       FINE, 6),
  'oscB.level':           row(Param.OscBLevel,          'Osc B level',           'Level',           SHARE, 0.25),
  'oscB.route':           row(Param.OscBRoute,          'Osc B route',           'Route',           ROUTE, 0),
  'fm.amount':            row(Param.FmAmount,           'FM amount',             'FM amount',       SHARE, 0),
  'noise.level':          row(Param.NoiseLevel,         'Noise level',           'Noise level',     SHARE, 0),
  'noise.route':          row(Param.NoiseRoute,         'Noise route',           'Noise route',     ROUTE, 0),
  'amp.attack':           row(Param.AmpAttack,          'Amp attack',            'Attack',          ATTACK, 0.005),
  'amp.decay':            row(Param.AmpDecay,           'Amp decay',             'Decay',           DECAY, 0.4),
  'amp.sustain':          row(Param.AmpSustain,         'Amp sustain',           'Sustain',         SHARE, 0.8),
  'amp.release':          row(Param.AmpRelease,         'Amp release',           'Release',         RELEASE, 0.3),
  'pitchEnv.amount':      row(Param.PitchEnvAmount,     'Pitch envelope amount', 'Amount',          linear(-48, 48, 'semitones', 1), 0),
  'pitchEnv.decay':       row(Param.PitchEnvDecay,      'Pitch envelope decay',  'Decay',           DECAY, 0.15),
  'filter.freq':          row(Param.FilterFreq,         'Filter frequency',      'Frequency',       exponential(80, 10000, 'hertz'), 430),
  'filter.resonance':     row(Param.FilterResonance,    'Filter resonance',      'Resonance',       SHARE, 0.3),
  'filter.keyTrack':      row(Param.FilterKeyTrack,     'Filter key tracking',   'Key tracking',    SHARE, 0.5),
  'filter.envAmount':     row(Param.FilterEnvAmount,    'Filter envelope amount', 'Envelope amount', linear(-4, 4, 'octaves', 0.1), 1),
  'filter.attack':        row(Param.FilterAttack,       'Filter attack',         'Attack',          ATTACK, 0.005),
  'filter.decay':         row(Param.FilterDecay,        'Filter decay',          'Decay',           DECAY, 0.5),
  'filter.sustain':       row(Param.FilterSustain,      'Filter sustain',        'Sustain',         SHARE, 0.3),
  'filter.release':       row(Param.FilterRelease,      'Filter release',        'Release',         RELEASE, 0.4),
  'voice.downsample':     row(Param.Downsample,         'Down-sample',           'Down-sample',     exponential(1, 64, 'times'), 1),
  'voice.delay.time':     row(Param.VoiceDelayTime,     'Voice delay time',      'Delay time',      exponential(0.001, 1, 'seconds'), 0.12),
  'voice.delay.feedback': row(Param.VoiceDelayFeedback, 'Voice delay feedback',  'Delay feedback',  FEEDBACK, 0.3),
  'voice.delay.mix':      row(Param.VoiceDelayMix,      'Voice delay mix',       'Delay mix',       SHARE, 0),
  'fx.formant.vowel':     row(Param.FormantVowel,       'Formant vowel',         'Vowel',           VOWEL, 0),
  'fx.formant.mix':       row(Param.FormantMix,         'Formant mix',           'Mix',             SHARE, 0),
  'fx.delay.pitch':       row(Param.DelayPitch,         'Delay pitch',           'Pitch',           linear(-12, 12, 'semitones', 1), 0),
  'fx.delay.time':        row(Param.DelayTime,          'Delay time',            'Time',            exponential(0.02, 1.5, 'seconds'), 0.375),
  'fx.delay.feedback':    row(Param.DelayFeedback,      'Delay feedback',        'Feedback',        FEEDBACK, 0.35),
  'fx.delay.mix':         row(Param.DelayMix,           'Delay mix',             'Mix',             SHARE, 0),
  'fx.reverb.size':       row(Param.ReverbSize,         'Reverb size',           'Size',            SHARE, 0.45),
  'fx.reverb.damping':    row(Param.ReverbDamping,      'Reverb damping',        'Damping',         SHARE, 0.4),
  'fx.reverb.mix':        row(Param.ReverbMix,          'Reverb mix',            'Mix',             SHARE, 0.12),
  'fx.bitDepth':          row(Param.BitDepth,           'Bit depth',             'Bit depth',       whole(1, 16, 'bits'), 16),
  'master.volume':        row(Param.MasterVolume,       'Master volume',         'Master volume',   SHARE, 0.8),
  'arp.msOffset':         row(Param.ArpOffset,          'Arp offset',            'Offset',          linear(0, 2000, 'milliseconds', 1), 0),
  'seq.bpm':              row(Param.Tempo,              'Tempo',                 'Tempo',           linear(40, 240, 'bpm', 1), 120),
};

export type ParamId = keyof typeof PARAMS;

export const PARAM_IDS = Object.keys(PARAMS) as ParamId[];

export function mapParams<T>(make: (id: ParamId) => T): Record<ParamId, T> {
  return Object.fromEntries(PARAM_IDS.map((id) => [id, make(id)])) as Record<ParamId, T>;
}

export function paramsUnder(group: string): ParamId[] {
  return PARAM_IDS.filter((id) => id.startsWith(`${group}.`));
}
