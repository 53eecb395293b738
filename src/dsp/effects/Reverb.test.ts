import { playScore } from '@/scripts/score/playScore';
import {
  brightness,
  channel,
  decibels,
  difference,
  during,
  loudness,
  peak,
} from '@/test/sound/measure';
import { hearNote, key, NOISE, patch } from '@/test/sound/scores';

function clap(values) {
  const preset = patch({ ...NOISE, 'fx.reverb.mix': 1, 'fx.reverb.size': 0.6, ...values });
  const stereo = playScore({ seconds: 2.5, preset, events: key(60, 0, 0.005) }).renderUntil();
  return { left: channel(stereo), right: channel(stereo, 1) };
}

test('the sides are equally loud, and unlike', () => {
  const { left, right } = clap({});
  expect(Math.abs(loudness(left) - loudness(right))).toBeLessThan(1.5);
  expect(difference(left, right)).toBeGreaterThan(2);
});

test('the tail is dense and falls evenly', () => {
  const { left } = clap({});
  const slices = Array.from({ length: 18 }, (_, i) => during(left, 0.5 + i / 10, 0.6 + i / 10));
  slices.slice(1).forEach((slice, i) => {
    expect(decibels(peak(slice)) - loudness(slice)).toBeLessThan(15);
    expect(Math.abs(loudness(slices[i]) - loudness(slice) - 2)).toBeLessThan(2);
  });
});

test('size lengthens the tail, and damping darkens it', () => {
  const fall = (size) => {
    const { left } = clap({ 'fx.reverb.size': size, 'fx.reverb.damping': 0 });
    return loudness(during(left, 0.3, 0.6)) - loudness(during(left, 1.3, 1.6));
  };
  expect(fall(0)).toBeGreaterThan(60);
  expect(fall(1)).toBeLessThan(10);

  const tone = (damping) => brightness(during(clap({ 'fx.reverb.damping': damping }).left, 0.8));
  expect(tone(1)).toBeLessThan(tone(0) / 4);
});

test('a larger room is not a louder one', () => {
  const dry = loudness(hearNote(NOISE));
  for (const size of [0, 0.5, 1]) {
    const wet = hearNote(
      { ...NOISE, 'fx.reverb.mix': 1, 'fx.reverb.damping': 0, 'fx.reverb.size': size },
      60,
      4,
    );
    expect(Math.abs(loudness(during(wet, 3)) - dry)).toBeLessThan(4);
  }
});
