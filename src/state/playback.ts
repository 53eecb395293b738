import { createStore } from 'zustand/vanilla';

import type { Recording } from '@/src/storage/recordingFiles';

import type { AudioPower } from './audioPower';
import type { Player } from './Devices';
import type { Notices } from './notices';

export type Playback = ReturnType<typeof createPlayback>;

/** The one recording that is open in the list. It and the synth never play together. */
export function createPlayback(player: Player, power: AudioPower, notices: Notices) {
  const store = createStore(() => ({ openId: null as string | null, playing: false, seconds: 0 }));
  let current: { recording: Recording; stop(): void } | null = null;
  let resumeAfterSeek: Recording | undefined;

  function pause() {
    if (!current) return;
    current.stop();
    current = null;
    store.setState({ playing: false });
  }

  function play(recording: Recording) {
    pause();
    power.stop(null);
    const { seconds: shown } = store.getState();
    const from = shown * 1000 < recording.durationMs ? shown : 0;
    store.setState({ playing: true, seconds: from });
    const stop = player.play(recording.fileUri, from, {
      onProgress: (seconds) => store.setState({ seconds }),
      onEnd(how) {
        pause();
        if (how === 'finished') store.setState({ seconds: 0 });
        if (how === 'failed') notices.problem('Recording could not be played');
      },
    });
    current = { recording, stop };
  }

  power.store.subscribe(({ running }) => running && pause());

  return {
    store,
    play,
    pause,

    select(openId: string | null) {
      pause();
      store.setState({ openId, seconds: 0 });
    },

    /** For the progress bar, in seconds. The take is silent while it is dragged. */
    position: {
      subscribe: store.subscribe,
      getState: () => store.getState().seconds,
      adjust(seconds: number) {
        resumeAfterSeek ??= current?.recording;
        pause();
        store.setState({ seconds });
      },
      commit() {
        if (resumeAfterSeek) play(resumeAfterSeek);
        resumeAfterSeek = undefined;
      },
    },
  };
}
