import { writeFileSync } from 'node:fs';

import { createOfflineOutput } from '@/dev/audio/offlineOutput';
import { CHANNELS } from '@/src/dsp/protocol';

import { loadEngine, playScore } from '../score/playScore';
import type { Score } from '../score/scoreSchema';

/**
 * Plays a score in WebAssembly, returns the samples, and writes the commands to a tape for the
 * C++ host. A tape is doubles: for each batch its frame, its length and its numbers, and then an
 * empty batch at the end. `grid` moves each batch on to the next multiple of that many frames.
 */
export function recordTape(score: Score, file: string, grid = 1): Float32Array {
  const output = createOfflineOutput(loadEngine());
  const tape: number[] = [];
  let frame = 0;
  const note = (commands: ArrayLike<number>) =>
    tape.push(Math.ceil(frame / grid) * grid, commands.length, ...Array.from(commands));

  const samples = playScore(score, {
    ...output,
    send(commands) {
      note(commands);
      return output.send(commands);
    },
    render(into) {
      frame += into.length / CHANNELS;
      output.render(into);
    },
  }).renderUntil();

  note([]);
  writeFileSync(file, new Float64Array(tape));
  return samples;
}
