import {
  HOLDS_PER_WORD,
  NOTE_COUNT,
  Status,
  VOICE_COUNT,
  VoiceStatus,
  type Stage,
} from '@/src/dsp/protocol';

type Voice = { id: number; note: number; state: Stage; startedAt: number; held: boolean };

export type EngineStatus = {
  pattern: number;
  /** −1 while stopped. */
  step: number;
  /** −1 while the arp has no notes. */
  arpStep: number;
  holds: number[];
  voices: Voice[];
};

export function decodeStatus(status: Float64Array): EngineStatus {
  const holds: number[] = [];
  for (let note = 0; note < NOTE_COUNT; note++) {
    const word = status[Status.Holds + Math.floor(note / HOLDS_PER_WORD)];
    if (word & (1 << (note % HOLDS_PER_WORD))) holds.push(note);
  }
  const voices = Array.from({ length: VOICE_COUNT }, (_, id) => {
    const at = Status.Voices + id * VoiceStatus.Length;
    return {
      id,
      note: status[at + VoiceStatus.Note],
      state: status[at + VoiceStatus.Stage],
      startedAt: status[at + VoiceStatus.StartedAt],
      held: status[at + VoiceStatus.Held] === 1,
    };
  });
  return {
    pattern: status[Status.Pattern],
    step: status[Status.Step],
    arpStep: status[Status.ArpStep],
    holds,
    voices,
  };
}
