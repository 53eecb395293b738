import { SAMPLE_RATE } from '@/src/dsp/protocol';
import { during, gaps, loudness, onsets, spectrum } from '@/test/sound/measure';
import { hear, hearNote, key, patch } from '@/test/sound/scores';

describe.each([
  ['filtered', { 'oscA.route': 0, 'filter.freq': 440 }],
  ['unfiltered', {}],
])('the %s signal', (_, route) => {
  test('is down-sampled', () => {
    const parts = spectrum(during(hearNote({ ...route, 'voice.downsample': 10 }), 0.2));
    expect(parts.at(SAMPLE_RATE / 10 - 440) - parts.at(440)).toBeGreaterThan(-21);
  });

  test('echoes on after its envelope ends, each repeat by the feedback', () => {
    const delay = { 'voice.delay.time': 0.2, 'voice.delay.feedback': 0.5, 'voice.delay.mix': 0.5 };
    const sound = hear({
      seconds: 0.9,
      preset: patch({ ...route, ...delay }),
      events: key(69, 0, 0.05),
    });
    expect(gaps(onsets(sound, 1e-4)).map((frames) => (frames / SAMPLE_RATE).toFixed(3))).toEqual(
      Array(4).fill('0.200'),
    );
    expect(loudness(during(sound, 0.2, 0.4)) - loudness(during(sound, 0.4, 0.6))).toBeCloseTo(6, 0);
  });
});

test('a tap whose down and up arrive together is heard, and ends', () => {
  const sound = hear({ seconds: 0.5, preset: patch(), events: key(69, 0.1, 0.1) });
  expect(loudness(during(sound, 0.1, 0.14))).toBeGreaterThan(-25);
  expect(loudness(during(sound, 0.2))).toBeLessThan(-120);
});
