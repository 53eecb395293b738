import { CHANNELS, SAMPLE_RATE } from '@/src/dsp/protocol';

import { WAV_HEADER_BYTES, wavHeader } from './wavFormat';

/** Writes bytes at an offset of one file. It is never called again before it has answered. */
export type ByteSink = (offset: number, bytes: Uint8Array) => Promise<void>;

// A write blocks JavaScript on a phone, and a crash loses what isn't written: little and often.
const CHUNK_SAMPLES = (SAMPLE_RATE / 4) * CHANNELS;
const FULL_SCALE = 32767;

export function createWavWriter(sink: ByteSink) {
  let chunk = new Int16Array(CHUNK_SAMPLES);
  let filled = 0;
  let offset = WAV_HEADER_BYTES;
  let frames = 0;
  let failed = false;
  let writes = Promise.resolve();

  function write(at: number, bytes: Uint8Array) {
    writes = writes.then(() => sink(at, bytes));
    writes.catch(() => (failed = true));
  }

  function writeChunk() {
    // Every phone is little-endian, as WAV is.
    const bytes = new Uint8Array(chunk.buffer, 0, filled * chunk.BYTES_PER_ELEMENT);
    write(offset, bytes);
    offset += bytes.length;
    chunk = new Int16Array(CHUNK_SAMPLES);
    filled = 0;
  }

  write(0, wavHeader(0));

  return {
    frames: () => frames,
    hasFailed: () => failed,
    written: () => writes,

    /** Takes interleaved stereo, which the limiter has kept within ±1. */
    append(samples: Float32Array) {
      const { round } = Math;
      frames += samples.length / CHANNELS;
      for (let i = 0; i < samples.length; i++) {
        chunk[filled++] = round(samples[i] * FULL_SCALE);
        if (filled === CHUNK_SAMPLES) writeChunk();
      }
    },

    async finish(): Promise<number> {
      if (filled > 0) writeChunk();
      write(0, wavHeader(frames));
      await writes;
      return frames;
    },
  };
}
