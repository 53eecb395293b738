import type { AudioEngine } from '@/src/audio/AudioEngine';
import { createWavWriter } from '@/src/audio/wavWriter';

const FIXED_BUFFER = new Float32Array(2048).fill(0.25);

/** An AudioEngine that records its calls and captures a fixed buffer. It says nothing about sound. */
export function createRecordingEngine() {
  const calls: unknown[][] = [];
  const noted =
    (name: string) =>
    (...args: unknown[]) =>
      void calls.push([name, ...args]);
  let writer: ReturnType<typeof createWavWriter> | null = null;

  const engine: AudioEngine = {
    start: noted('start'),
    stop: noted('stop'),
    noteOn: noted('noteOn'),
    noteOff: noted('noteOff'),
    setParam: noted('setParam'),
    setArp: noted('setArp'),
    setPattern: noted('setPattern'),
    selectPattern: noted('selectPattern'),
    setPlaying: noted('setPlaying'),
    onFault: () => {},
    batch: (changes) => changes(),
    readStatus: () => null,
    startRecording: (sink) => void (writer = createWavWriter(sink)),
    continueRecording() {
      writer?.append(FIXED_BUFFER);
      return writer && { frames: writer.frames(), ended: null };
    },
    async stopRecording() {
      const ending = writer;
      writer = null;
      return ending?.finish() ?? 0;
    },
  };

  return { engine, takeCalls: () => calls.splice(0) };
}
