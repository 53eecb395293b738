import { CHANNELS } from '@/src/dsp/protocol';

/** Holds rendered blocks for a take, as the native ring does. No block is longer than one read. */
export function createCaptureQueue() {
  let blocks: Float32Array[] = [];
  let capturing = false;
  return {
    setCapturing(on: boolean) {
      capturing = on;
      if (on) blocks = [];
    },
    offer(samples: Float32Array) {
      if (capturing) blocks.push(samples.slice());
    },
    read(into: Float32Array): number {
      const block = blocks.shift() ?? [];
      into.set(block);
      return block.length / CHANNELS;
    },
  };
}
