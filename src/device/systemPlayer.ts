import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import type { Player } from '@/src/state/Devices';

const PROGRESS_MS = 100;

export const systemPlayer: Player = {
  play(uri, fromSeconds, { onProgress, onEnd }) {
    // Otherwise iOS ends the session soon after a pause, even if the synth has taken it back.
    const player = createAudioPlayer(uri, {
      updateInterval: PROGRESS_MS,
      keepAudioSessionActive: true,
    });
    let phase: 'loading' | 'starting' | 'playing' | 'released' = 'loading';
    const isReleased = () => phase === 'released';

    async function start() {
      phase = 'starting';
      try {
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
        if (!isReleased()) await player.seekTo(fromSeconds);
        if (!isReleased()) player.play();
      } catch {
        if (!isReleased()) onEnd('failed');
      }
    }

    function onStatus(status: AudioStatus) {
      if (status.error) onEnd('failed');
      else if (status.didJustFinish) onEnd('finished');
      else if (phase === 'loading' && status.isLoaded) void start();
      else if (status.playing) {
        phase = 'playing';
        onProgress(status.currentTime);
      } else if (phase === 'playing' && !status.isBuffering) {
        const atEnd = status.duration - status.currentTime < PROGRESS_MS / 1000;
        onEnd(atEnd ? 'finished' : 'interrupted');
      }
    }

    const subscription = player.addListener('playbackStatusUpdate', onStatus);
    if (player.isLoaded) void start();

    // Released, not paused: a paused player starts again by itself when a call ends.
    return () => {
      phase = 'released';
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    };
  },
};
