import { brightness, during, loudness, peak, spectrum } from '@/test/sound/measure';
import { circling, hear, hearNote, key, NOISE, patch, SAW } from '@/test/sound/scores';

const FILTERED_NOISE = { ...NOISE, 'noise.route': 0, 'filter.freq': 1000 };
const steady = (values, note = 60) => during(hearNote(values, note, 1.1), 0.3);

test('falls by 12 dB an octave on each side, as four poles do', () => {
  const sineAt = (note) =>
    loudness(steady({ 'oscA.route': 0, 'filter.freq': 440, 'filter.resonance': 0.1 }, note));
  expect(sineAt(45) - sineAt(33)).toBeCloseTo(12, 0);
  expect(sineAt(93) - sineAt(105)).toBeCloseTo(12, 0);
});

test('resonance narrows the band', () => {
  const octaveAbove = (resonance) => {
    const parts = spectrum(steady({ ...FILTERED_NOISE, 'filter.resonance': resonance }));
    return parts.band(1900, 2100) - parts.band(980, 1020);
  };
  expect(octaveAbove(0)).toBeGreaterThan(-8);
  expect(octaveAbove(1)).toBeLessThan(-45);
});

test.each([
  ['noise', FILTERED_NOISE, 60],
  ['a sine at its centre', { 'oscA.route': 0, 'filter.freq': 440 }, 69],
  ['a saw', { ...SAW, 'oscA.route': 0, 'filter.freq': 1200 }, 48],
  ['a saw whose harmonics all miss the band', { ...SAW, 'oscA.route': 0, 'filter.freq': 720 }, 71],
])('holds the loudness of %s as resonance rises', (_, source, note) => {
  const levels = [0, 0.25, 0.5, 0.75, 1].map((resonance) =>
    loudness(steady({ ...source, 'filter.resonance': resonance }, note)),
  );
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(3);
});

test.each([
  [1, 60, 0],
  [1, 72, 1],
  [0.5, 36, -1],
  [0, 84, 0],
])('tracking of %d moves note %i’s band by %i octaves', (tracking, note, octaves) => {
  const sound = steady(
    { ...FILTERED_NOISE, 'filter.resonance': 0.8, 'filter.keyTrack': tracking },
    note,
  );
  expect(Math.log2(brightness(sound) / 1000)).toBeCloseTo(octaves, 1);
});

test.each([0.5, 2, 5])('%d sweeps a second at full resonance make no burst', (rate) => {
  const links = { 'filter.freq': { value: 0.5, left: -0.5, right: 0.5 } };
  const preset = patch(
    { ...SAW, 'oscA.route': 0, 'filter.resonance': 1, 'master.volume': 0.2 },
    { links },
  );
  const swept = hear({ seconds: 3, preset, events: [...key(71), ...circling(0, 3, rate)] });
  expect(peak(swept) / peak(hearNote({ ...SAW, 'master.volume': 0.2 }, 71))).toBeLessThan(2);
});

test('a source routed to the amp goes around it', () => {
  const farAway = { 'filter.freq': 10000 };
  expect(loudness(steady({ ...farAway, 'oscA.route': 0 }))).toBeLessThan(
    loudness(steady(farAway)) - 40,
  );
});
