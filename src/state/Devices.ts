import type { AudioOutput } from '@/src/audio/AudioOutput';
import type { MotionSource } from '@/src/motion/MotionSource';
import type { FileStore } from '@/src/storage/FileStore';
import type { KeyValueStore } from '@/src/storage/KeyValueStore';

export type PickedFile = { name: string; size: number; read(): Promise<Uint8Array> };

export interface FileExchange {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Hands over a copy of a stored file, under `fileName`. */
  share(uri: string, fileName: string, mimeType: string): Promise<void>;
}

export type PlaybackEvents = {
  onProgress(seconds: number): void;
  onEnd(how: 'finished' | 'interrupted' | 'failed'): void;
};

export interface Player {
  /** Returns what stops it. No event follows a stop or an end. */
  play(uri: string, fromSeconds: number, events: PlaybackEvents): () => void;
}

export interface System {
  version: string;
  onForegroundChange(listener: (inForeground: boolean) => void): void;
  /** Takes over Android's back button, until the returned function is called. */
  interceptBack(listener: () => void): () => void;
  setKeepAwake(on: boolean): void;
  hapticTick(): void;
}

/** All that the app needs of the machine it runs on. Each entry point hands in its own. */
export type Devices = {
  output: AudioOutput;
  motion: MotionSource;
  files: FileStore;
  keyValue: KeyValueStore;
  exchange: FileExchange;
  player: Player;
  system: System;
};
