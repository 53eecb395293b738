import {
  brightness,
  centsBetween,
  during,
  hertzOf,
  loudness,
  pitch,
  spectrum,
} from '@/test/sound/measure';
import { hearNote, NOISE, SAW } from '@/test/sound/scores';

const steady = (values, note = 69) => during(hearNote(values, note, 1.7), 0.2);

test.each([24, 45, 60, 69, 83, 96, 108, 120])('note %i is within a cent', (note) => {
  expect(centsBetween(pitch(steady({}, note)), hertzOf(note))).toBeLessThan(1);
});

test.each([
  [-24, 0],
  [7, 50],
  [24, -100],
])('both oscillators tune by %i semitones and %i cents', (coarse, fine) => {
  const wanted = hertzOf(69 + coarse + fine / 100);
  const a = steady({ 'oscA.coarse': coarse, 'oscA.fine': fine });
  const b = steady({
    'oscA.level': 0,
    'oscB.level': 1,
    'oscB.route': 1,
    'oscB.coarse': coarse,
    'oscB.fine': fine,
  });
  expect(centsBetween(pitch(a), wanted)).toBeLessThan(1);
  expect(centsBetween(pitch(b), wanted)).toBeLessThan(1);
});

describe.each([
  ['saw', SAW],
  ['square', { 'oscA.morph': 1 }],
])('a %s', (_, shape) => {
  test.each([72, 96, 101, 108])('at note %i has no alias under 20 kHz above −80 dB', (note) => {
    const parts = spectrum(steady(shape, note));
    const fundamental = hertzOf(note);
    const offHarmonic = (hertz) => Math.abs(hertz - Math.round(hertz / fundamental) * fundamental);
    const alias = parts.strongest((hertz) => hertz < 20000 && offHarmonic(hertz) > 10);
    expect(alias - parts.at(fundamental)).toBeLessThan(-80);
  });
});

test.each([
  ['triangle', { 'oscA.family': 0 }, -Infinity, -19.1],
  ['saw', SAW, -6, -9.5],
  ['sine', {}, -Infinity, -Infinity],
  ['square', { 'oscA.morph': 1 }, -Infinity, -9.5],
])('the %s has that shape’s second and third harmonics', (_, shape, second, third) => {
  const parts = spectrum(steady(shape));
  [second, third].forEach((wanted, index) => {
    const heard = Math.max(parts.at(440 * (index + 2)) - parts.at(440), -80);
    expect(Math.abs(heard - Math.max(wanted, -80))).toBeLessThan(1);
  });
});

test('a bass saw keeps its harmonics up to 20 kHz', () => {
  const parts = spectrum(steady(SAW, 45));
  expect(parts.at(110 * 180) - parts.at(110)).toBeGreaterThan(-47);
});

test('FM adds sidebands with B silent, and A stays in tune', () => {
  const sound = steady({ 'fm.amount': 0.12, 'oscB.coarse': 17 });
  expect(spectrum(sound).at(440 + hertzOf(86))).toBeGreaterThan(spectrum(sound).at(440) - 10);
  expect(centsBetween(pitch(sound), 440)).toBeLessThan(1);
});

test.each([0, 0.2, 1])('full FM from a B morph of %d keeps aliases under −50 dB', (morph) => {
  for (const note of [60, 72, 84]) {
    const parts = spectrum(steady({ ...SAW, 'fm.amount': 1, 'oscB.morph': morph }, note));
    const offHarmonic = (hertz) => Math.abs(((hertz + 20) % hertzOf(note)) - 20) > 10;
    const alias = parts.strongest((hertz) => hertz < 12000 && offHarmonic(hertz));
    expect(alias - parts.strongest(() => true)).toBeLessThan(-50);
  }
});

test('the pitch envelope bends both oscillators and settles', () => {
  const bend = { 'pitchEnv.amount': 24, 'pitchEnv.decay': 0.5 };
  for (const source of [{}, { 'oscA.level': 0, 'oscB.level': 1, 'oscB.route': 1 }]) {
    const sound = hearNote({ ...bend, ...source });
    expect(pitch(during(sound, 0, 0.025))).toBeGreaterThan(1400);
    expect(centsBetween(pitch(during(sound, 0.5)), 440)).toBeLessThan(1);
  }
});

test('the noise is white', () => {
  expect(brightness(steady(NOISE)) / 11025).toBeCloseTo(1, 1);
});

test('a note tuned past hearing is silent, not folded back', () => {
  expect(loudness(steady({ ...SAW, 'oscA.coarse': 24 }, 127))).toBeLessThan(-120);
});
