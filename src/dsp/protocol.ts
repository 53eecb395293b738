// All that the app knows of the engine: its commands, parameters and status.

export const SAMPLE_RATE = 44100;
export const CHANNELS = 2;
export const MAX_RENDER_FRAMES = 1024;
export const VOICE_COUNT = 5;
export const PATTERN_COUNT = 4;
export const STEP_COUNT = 16;
export const NOTE_COUNT = 128;

/** A command is its kind and four numbers; those it doesn't use are 0. */
export const COMMAND_LENGTH = 5;

export enum Command {
  /** param, value in the parameter's own unit */
  SetParam,
  /** note, source, velocity */
  NoteOn,
  /** note, source */
  NoteOff,
  /** 1 to start the sequencer, 0 to stop it */
  SetPlaying,
  /** pattern */
  SelectPattern,
  /** pattern, beats per step, length */
  SetPattern,
  /** pattern × STEP_COUNT + step, note, velocity (0 is a rest), length in steps */
  SetStep,
  /** enabled, beats per tick, steps, bars between resets (0 is never) */
  SetArp,
  /** step, transpose, gate */
  SetArpStep,
  /** the pitch classes that may sound, one bit each from C */
  SetScale,
  /** a number that the status repeats, to tell which commands it reflects */
  Mark,
}

/** Times are seconds, pitches semitones and shares 0–1, unless a comment says otherwise. */
export enum Param {
  OscAFamily,
  OscAMorph,
  OscACoarse,
  /** cents */
  OscAFine,
  OscALevel,
  OscARoute,
  OscBFamily,
  OscBMorph,
  OscBCoarse,
  /** cents */
  OscBFine,
  OscBLevel,
  OscBRoute,
  FmAmount,
  NoiseLevel,
  NoiseRoute,
  AmpAttack,
  AmpDecay,
  AmpSustain,
  AmpRelease,
  PitchEnvAmount,
  PitchEnvDecay,
  /** hertz */
  FilterFreq,
  FilterResonance,
  FilterKeyTrack,
  /** octaves */
  FilterEnvAmount,
  FilterAttack,
  FilterDecay,
  FilterSustain,
  FilterRelease,
  /** frames per held sample */
  Downsample,
  VoiceDelayTime,
  VoiceDelayFeedback,
  VoiceDelayMix,
  /** 0–4 along A, E, I, O, U */
  FormantVowel,
  FormantMix,
  DelayPitch,
  DelayTime,
  DelayFeedback,
  DelayMix,
  ReverbSize,
  ReverbDamping,
  ReverbMix,
  /** bits */
  BitDepth,
  MasterVolume,
  /** milliseconds */
  ArpOffset,
  /** beats per minute */
  Tempo,
  Count,
}

/** Who keeps a note down. They are bits, since several can share a pitch. */
export enum NoteSource {
  Finger = 1,
  Hold = 2,
  Listen = 4,
  Sequencer = 8,
}

export enum Stage {
  Idle,
  Attack,
  Decay,
  Sustain,
  Release,
}

export const HOLDS_PER_WORD = 16;

/** Places in the status array. */
export enum Status {
  Mark,
  Pattern,
  /** the step that last played, or −1 while stopped */
  Step,
  /** the arp step that last played, or −1 while the arp has no notes */
  ArpStep,
  /** the notes that a hold keeps down, as bits */
  Holds,
  /** one VoiceStatus per voice */
  Voices = Holds + NOTE_COUNT / HOLDS_PER_WORD,
}

export enum VoiceStatus {
  Note,
  Stage,
  /** the frame on which the note began */
  StartedAt,
  Held,
  Length,
}

export const STATUS_LENGTH = Status.Voices + VOICE_COUNT * VoiceStatus.Length;

/** Decay and release aim this far below their end, so that the exponential arrives on time. */
export const ENVELOPE_UNDERSHOOT: f32 = 0.01;

const MIN_ARP_PERIOD_MS: f64 = 10;

export function arpPeriodMs(bpm: f64, beats: f64, offsetMs: f64): f64 {
  return Math.max(MIN_ARP_PERIOD_MS, (60000 / bpm) * beats + offsetMs);
}
