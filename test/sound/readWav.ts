import { WaveFile } from 'wavefile';

/** Opens a WAV with a reader that isn't ours. */
export function readWav(bytes) {
  const wav = new WaveFile(new Uint8Array(bytes));
  const { numChannels, sampleRate, bitsPerSample } = wav.fmt;
  const [left] = wav.getSamples(false, Float32Array);
  return {
    format: [numChannels, sampleRate, bitsPerSample],
    left: left.map((sample) => sample / 32767),
  };
}

export const CD_STEREO = [2, 44100, 16];
