import { CHANNELS, SAMPLE_RATE } from '@/src/dsp/protocol';

export const WAV_HEADER_BYTES = 44;
export const WAV_FRAME_BYTES = CHANNELS * 2;

const PCM = 1;

export function framesToMs(frames: number): number {
  return Math.round((frames * 1000) / SAMPLE_RATE);
}

/** The header of a 16-bit stereo 44.1 kHz file. */
export function wavHeader(frames: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const tag = (offset: number, text: string) => header.set(new TextEncoder().encode(text), offset);
  const dataBytes = frames * WAV_FRAME_BYTES;

  tag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  tag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM, true);
  view.setUint16(22, CHANNELS, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * WAV_FRAME_BYTES, true);
  view.setUint16(32, WAV_FRAME_BYTES, true);
  view.setUint16(34, 16, true);
  tag(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}
