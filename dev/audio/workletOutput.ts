import type { AudioOutput, OutputFault } from '@/src/audio/AudioOutput';
import { CHANNELS, SAMPLE_RATE } from '@/src/dsp/protocol';

import { interruption } from '../devices/mishaps';
import { createCaptureQueue } from './captureQueue';
import type { Report } from './worklet';

type Session = { context: AudioContext; node: Promise<AudioWorkletNode> };

/** The real engine in an AudioWorklet. */
export function createWorkletOutput(): AudioOutput {
  const wasm = fetch('/engine.wasm').then((response) => response.arrayBuffer());
  const capture = createCaptureQueue();
  let session: Session | null = null;
  let waiting: Float64Array[] = [];
  let port: MessagePort | null = null;
  let status: Float64Array | null = null;
  let report: (fault: OutputFault) => void = () => {};

  async function connect(context: AudioContext): Promise<AudioWorkletNode> {
    await context.audioWorklet.addModule('/worklet.js');
    const node = new AudioWorkletNode(context, 'swaytone', {
      numberOfInputs: 0,
      outputChannelCount: [CHANNELS],
      processorOptions: { wasm: await wasm },
    });
    if (session?.context !== context) return node;
    node.onprocessorerror = () => report('engineFailed');
    port = node.port;
    port.onmessage = ({ data }: MessageEvent<Report>) => {
      status = data.status;
      capture.offer(data.samples);
    };
    waiting.splice(0).forEach((commands) => node.port.postMessage(commands));
    node.connect(context.destination);
    return node;
  }

  // A browser keeps audio suspended until the page has been touched.
  for (const gesture of ['pointerdown', 'pointerup', 'keydown']) {
    window.addEventListener(gesture, () => void session?.context.resume().catch(() => {}), true);
  }
  interruption.subscribe(() => report('interrupted'));

  return {
    reset: () => void (waiting = []),
    async open(bufferFrames) {
      // An engine can't move to another context, so a new size waits for the next start.
      if (!session) {
        const latencyHint = bufferFrames / SAMPLE_RATE;
        const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint });
        session = { context, node: connect(context) };
      }
      await session.node;
    },
    close() {
      void session?.context.close();
      port?.close();
      session = port = status = null;
    },
    send(commands) {
      if (port) port.postMessage(commands);
      else waiting.push(commands);
      return true;
    },
    readStatus: (into) => into.set(status ?? []),
    setCapturing: capture.setCapturing,
    readCapture: capture.read,
    onFault: (listener) => void (report = listener),
  };
}
