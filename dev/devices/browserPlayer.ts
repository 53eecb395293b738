import type { Player } from '@/src/state/Devices';

import { objectUrlOf } from './browserFiles';
import { interruption } from './mishaps';

const PROGRESS_MS = 50;

export const browserPlayer: Player = {
  play(uri, fromSeconds, { onProgress, onEnd }) {
    const audio = new Audio();
    const timer = setInterval(() => audio.paused || onProgress(audio.currentTime), PROGRESS_MS);
    const stopWatching = interruption.subscribe(() => onEnd('interrupted'));
    let stopped = false;

    async function start() {
      audio.src = await objectUrlOf(uri, 'audio/wav');
      audio.currentTime = fromSeconds;
      if (!stopped) await audio.play();
    }

    audio.onended = () => onEnd('finished');
    const started = start().catch(() => stopped || onEnd('failed'));

    return () => {
      stopped = true;
      clearInterval(timer);
      stopWatching();
      audio.onended = null;
      audio.pause();
      void started.then(() => URL.revokeObjectURL(audio.src));
    };
  },
};
