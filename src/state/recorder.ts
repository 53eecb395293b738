import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '@/src/audio/AudioEngine';
import { SAMPLE_RATE } from '@/src/dsp/protocol';
import type { FileStore } from '@/src/storage/FileStore';
import { newId } from '@/src/storage/recordFolder';

import type { AudioPower } from './audioPower';
import type { Notices } from './notices';
import type { Recordings } from './recordings';

const MIN_FREE_BYTES = 50e6;

const WHY_STOPPED = {
  full: 'Recording stopped at the 30-minute limit.',
  overrun: 'Recording stopped because the phone fell behind.',
  lowSpace: 'Recording stopped: less than 50 MB is free.',
  audioStopped: 'Recording stopped with the audio.',
  writeFailed: undefined,
};

/** Starts a take, watches over it, and sees that it ends up in the list. */
export function createRecorder(
  engine: AudioEngine,
  power: AudioPower,
  files: FileStore,
  recordings: Recordings,
  notices: Notices,
) {
  const store = createStore(() => ({ takeId: null as string | null, seconds: 0 }));

  async function spaceIsLow(): Promise<boolean> {
    const free = await files.freeBytes().catch(() => null);
    return free !== null && free < MIN_FREE_BYTES;
  }

  const finish = notices.guarded('Recording could not be saved', async (why?: string) => {
    const { takeId } = store.getState();
    if (!takeId) return;
    store.setState({ takeId: null, seconds: 0 });
    try {
      const frames = await engine.stopRecording();
      if (frames === 0) return await recordings.discardTake(takeId);
      const { name } = await recordings.keepTake(takeId, frames);
      notices.info(`Saved “${name}”`, why);
    } catch (error) {
      await recordings.discardTake(takeId);
      throw error;
    }
  });

  async function start() {
    power.resume();
    if (await spaceIsLow()) {
      notices.problem('Not enough space to record', 'Less than 50 MB is free on this phone.');
    } else if (power.store.getState().running && !store.getState().takeId) {
      const takeId = newId();
      store.setState({ takeId });
      engine.startRecording((offset, bytes) => recordings.writeTake(takeId, offset, bytes));
    }
  }

  async function poll() {
    const progress = engine.continueRecording();
    if (!progress) return;
    if (progress.ended) return finish(WHY_STOPPED[progress.ended]);
    const seconds = Math.floor(progress.frames / SAMPLE_RATE);
    if (seconds === store.getState().seconds) return;
    store.setState({ seconds });
    if (await spaceIsLow()) await finish(WHY_STOPPED.lowSpace);
  }

  power.onStop(() => void finish(WHY_STOPPED.audioStopped));

  return {
    store,
    poll,
    toggle: () => (store.getState().takeId ? finish() : start()),

    /** For what would cut the audio: Android's picker and share sheet, the player, a new buffer. */
    unlessRecording(action: () => unknown) {
      if (!store.getState().takeId) action();
      else notices.problem('Stop recording first', 'That would interrupt the take.');
    },
  };
}
