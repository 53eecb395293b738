import { CHANNELS, SAMPLE_RATE } from '@/src/dsp/protocol';

import { CAPTURE_OVERRUN, type AudioOutput } from './AudioOutput';
import { createWavWriter, type ByteSink } from './wavWriter';

const MAX_TAKE_FRAMES = 30 * 60 * SAMPLE_RATE;
const READ_FRAMES = 4096;

/** `ended` says why the take can't go on; the caller then stops it. */
export type TakeProgress = { frames: number; ended: 'full' | 'overrun' | 'writeFailed' | null };

export type Take = { drain(): TakeProgress; finish(): Promise<number> };

/** Moves what the output captures into a WAV file. */
export function startTake(output: AudioOutput, sink: ByteSink): Take {
  const writer = createWavWriter(sink);
  const captured = new Float32Array(READ_FRAMES * CHANNELS);
  output.setCapturing(true);

  function copyCaptured(): TakeProgress['ended'] {
    while (!writer.hasFailed()) {
      const room = MAX_TAKE_FRAMES - writer.frames();
      if (room === 0) return 'full';
      const count = output.readCapture(captured);
      if (count === CAPTURE_OVERRUN) return 'overrun';
      if (count === 0) return null;
      writer.append(captured.subarray(0, Math.min(count, room) * CHANNELS));
    }
    return 'writeFailed';
  }

  return {
    drain: () => ({ ended: copyCaptured(), frames: writer.frames() }),
    finish() {
      output.setCapturing(false);
      copyCaptured();
      return writer.finish();
    },
  };
}
