import FFT from 'fft.js';

import { CHANNELS, SAMPLE_RATE } from '@/src/dsp/protocol';

// Jest makes each look-up of a global slow.
const { abs, cos, floor, log, log10, log2, max, PI, round, sqrt } = Math;

type Mono = Float32Array;

export const toFrames = (seconds: number) => round(seconds * SAMPLE_RATE);
export const decibels = (ratio: number) => 20 * log10(max(ratio, 1e-12));
export const hertzOf = (note: number) => 440 * 2 ** ((note - 69) / 12);
export const centsBetween = (hertz: number, wanted: number) => abs(1200 * log2(hertz / wanted));

export function channel(stereo: Float32Array, side = 0): Mono {
  return new Float32Array(stereo.length / CHANNELS).map(
    (_, frame) => stereo[frame * CHANNELS + side],
  );
}

export function during(sound: Mono, from: number, to = Infinity): Mono {
  return sound.subarray(toFrames(from), toFrames(to));
}

export function peak(sound: Mono): number {
  return sound.reduce((highest, sample) => max(highest, abs(sample)), 0);
}

/** RMS, in dB of full scale. */
export function loudness(sound: Mono): number {
  return decibels(sqrt(sound.reduce((sum, sample) => sum + sample * sample, 0) / sound.length));
}

/** How loud the difference between two sounds is beside the first, in dB. */
export function difference(sound: Mono, other: Mono): number {
  return loudness(sound.map((sample, i) => sample - other[i])) - loudness(sound);
}

/** Amplitudes under a Blackman–Harris window, whose leakage is below −92 dB. */
export function spectrum(sound: Mono) {
  const size = 2 ** floor(log2(sound.length));
  const windowed = Array.from({ length: size }, (_, i) => {
    const angle = (2 * PI * i) / size;
    const weight =
      0.35875 - 0.48829 * cos(angle) + 0.14128 * cos(2 * angle) - 0.01168 * cos(3 * angle);
    return (sound[i] * weight * 2) / 0.35875 / size;
  });
  const fft = new FFT(size);
  const parts: number[] = fft.createComplexArray();
  fft.realTransform(parts, windowed);
  const bins = new Float32Array(size / 2).map((_, bin) =>
    sqrt(parts[2 * bin] ** 2 + parts[2 * bin + 1] ** 2),
  );
  const binHertz = SAMPLE_RATE / size;

  /** The strongest part, in dB, among the frequencies that `counts`. */
  const strongest = (counts: (hertz: number) => boolean) =>
    decibels(peak(bins.filter((_, bin) => counts(bin * binHertz))));

  return {
    bins,
    binHertz,
    strongest,
    at: (hertz: number) => strongest((near) => abs(near - hertz) < 1.5 * binHertz),
    band: (from: number, to: number) => loudness(bins.subarray(from / binHertz, to / binHertz)),
  };
}

/** The frequency of the strongest partial. */
export function pitch(sound: Mono): number {
  const { bins, binHertz } = spectrum(sound);
  const top = bins.indexOf(peak(bins));
  const [before, here, after] = [-1, 0, 1].map((side) => log(bins[top + side]));
  return (top + (before - after) / (2 * (before - 2 * here + after))) * binHertz;
}

export function noteHeard(sound: Mono): number {
  return round(69 + 12 * log2(pitch(sound) / 440));
}

/** The spectrum's centre of power, in hertz. */
export function brightness(sound: Mono): number {
  const { bins, binHertz } = spectrum(sound);
  const total = bins.reduce((sum, level) => sum + level ** 2, 0);
  return (bins.reduce((sum, level, bin) => sum + bin * level ** 2, 0) * binHertz) / total;
}

/** The frames on which sound follows silence. */
export function onsets(sound: Mono, threshold = 1e-7): number[] {
  const found: number[] = [];
  let lastLoud = -Infinity;
  sound.forEach((sample, frame) => {
    if (abs(sample) < threshold) return;
    if (frame - lastLoud > 64) found.push(frame);
    lastLoud = frame;
  });
  return found;
}

export const gaps = (frames: number[]) => frames.slice(1).map((frame, i) => frame - frames[i]);

/**
 * The sharpest corner in a low, smooth tone, in dB beside its peak: the third difference removes
 * the tone and leaves any click. A tone cut off at its crest scores +6 dB.
 */
export function sharpestCorner(sound: Mono): number {
  const corners = sound
    .subarray(3)
    .map((sample, i) => sample - 3 * sound[i + 2] + 3 * sound[i + 1] - sound[i]);
  return decibels(peak(corners) / peak(sound));
}

/** Under this, the step behind a corner is less than a six-hundredth of the tone's height. */
export const NO_CLICK = -50;
