import type { AudioOutput } from '@/src/audio/AudioOutput';
import { CHANNELS, MAX_RENDER_FRAMES } from '@/src/dsp/protocol';

import { createCaptureQueue } from './captureQueue';
import { instantiateEngine, type WasmEngine } from './wasmEngine';

export type OfflineOutput = ReturnType<typeof createOfflineOutput>;

/** The real engine with no device: time passes only when `render` is called. */
export function createOfflineOutput(module: WebAssembly.Module) {
  const capture = createCaptureQueue();
  let engine: WasmEngine | null = null;
  let open = false;

  const output: AudioOutput = {
    reset: () => void (engine = instantiateEngine(module)),
    open: async () => void (open = true),
    close: () => void (open = false),
    send(commands) {
      engine?.apply(commands);
      return true;
    },
    readStatus: (into) => into.set(engine?.status() ?? []),
    setCapturing: capture.setCapturing,
    readCapture: capture.read,
    onFault: () => {},
  };

  /** Fills `into` with interleaved stereo; while closed, leaves it as it is. */
  function render(into: Float32Array) {
    for (let at = 0; open && engine && at < into.length; at += MAX_RENDER_FRAMES * CHANNELS) {
      const samples = engine.render(Math.min((into.length - at) / CHANNELS, MAX_RENDER_FRAMES));
      into.set(samples, at);
      capture.offer(samples);
    }
  }

  return { ...output, render };
}
