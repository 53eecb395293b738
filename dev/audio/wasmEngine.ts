import { CHANNELS, COMMAND_LENGTH, STATUS_LENGTH } from '@/src/dsp/protocol';

type Exports = {
  memory: WebAssembly.Memory;
  command(kind: number, a: number, b: number, c: number, d: number): void;
  render(frames: number): number;
  status(): number;
};

export type WasmEngine = ReturnType<typeof instantiateEngine>;

/** The compiled engine. What it returns are views of its memory, good until the next call. */
export function instantiateEngine(module: WebAssembly.Module) {
  const { memory, command, render, status } = new WebAssembly.Instance(module).exports as Exports;
  return {
    apply(batch: Float64Array) {
      for (let at = 0; at < batch.length; at += COMMAND_LENGTH) {
        command(batch[at], batch[at + 1], batch[at + 2], batch[at + 3], batch[at + 4]);
      }
    },
    render: (frames: number) => new Float32Array(memory.buffer, render(frames), frames * CHANNELS),
    status: () => new Float64Array(memory.buffer, status(), STATUS_LENGTH),
  };
}
