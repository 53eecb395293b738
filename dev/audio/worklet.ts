// Runs on the browser's audio thread. scripts/preview.ts bundles it.

import { CHANNELS } from '@/src/dsp/protocol';

import { instantiateEngine, type WasmEngine } from './wasmEngine';

declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: unknown): void;

export type Report = { status: Float64Array; samples: Float32Array };

const REPORT_FRAMES = 1024;

class EngineProcessor extends AudioWorkletProcessor {
  private readonly engine: WasmEngine;
  private readonly heard = new Float32Array(REPORT_FRAMES * CHANNELS);
  private filled = 0;

  constructor({ processorOptions }: { processorOptions: { wasm: ArrayBuffer } }) {
    super();
    this.engine = instantiateEngine(new WebAssembly.Module(processorOptions.wasm));
    this.port.onmessage = ({ data }: MessageEvent<Float64Array>) => this.engine.apply(data);
  }

  process(_inputs: unknown, [[left, right]]: Float32Array[][]): boolean {
    const samples = this.engine.render(left.length);
    for (let frame = 0; frame < left.length; frame++) {
      left[frame] = samples[frame * CHANNELS];
      right[frame] = samples[frame * CHANNELS + 1];
    }
    this.heard.set(samples, this.filled);
    this.filled = (this.filled + samples.length) % this.heard.length;
    if (this.filled === 0) {
      const report: Report = { status: this.engine.status().slice(), samples: this.heard };
      this.port.postMessage(report);
    }
    return true;
  }
}

registerProcessor('swaytone', EngineProcessor);
