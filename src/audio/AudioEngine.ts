import type { NoteSource } from '@/src/dsp/protocol';
import type { ParamId } from '@/src/patch/parameters';
import type { ArpSettings, Pattern } from '@/src/patch/sound';

import type { OutputFault } from './AudioOutput';
import type { EngineStatus } from './engineStatus';
import type { TakeProgress } from './take';
import type { ByteSink } from './wavWriter';

export type EngineFault = OutputFault | 'deviceSlow';

export interface AudioEngine {
  /** Starts with the sound as last set and no notes; while running, changes the buffer size. */
  start(bufferFrames: number): void;
  stop(): void;
  /** The engine has stopped by then, and only `start` brings it back. */
  onFault(listener: (fault: EngineFault) => void): void;

  noteOn(note: number, velocity: number, source?: NoteSource): void;
  noteOff(note: number, source?: NoteSource): void;
  /** Takes a position, 0–1. */
  setParam(id: ParamId, effectiveValue: number): void;
  setArp(arp: ArpSettings): void;
  setPattern(pattern: Pattern): void;
  selectPattern(index: number): void;
  setPlaying(playing: boolean): void;
  /** All that `changes` does reaches the audio thread at once. */
  batch(changes: () => void): void;
  /** Null while stopped, or while the audio thread has yet to take a hold or transport command. */
  readStatus(): EngineStatus | null;

  startRecording(sink: ByteSink): void;
  /** Writes what has been captured since the last call. */
  continueRecording(): TakeProgress | null;
  /** Resolves to the length in frames once the file is whole; rejects if a write failed. */
  stopRecording(): Promise<number>;
}
