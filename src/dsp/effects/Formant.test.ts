import { during, loudness, spectrum } from '@/test/sound/measure';
import { hearNote, NOISE, SAW } from '@/test/sound/scores';

const vowelOn = (source, vowel) =>
  during(hearNote({ ...source, 'fx.formant.mix': 1, 'fx.formant.vowel': vowel }, 48, 3.3), 0.3);

// The regions of the first two formants in which listeners name each vowel.
test.each([
  ['A', 0, [700, 950], [1050, 1400]],
  ['E', 1, [400, 600], [1750, 2150]],
  ['I', 2, [220, 340], [2150, 2600]],
  ['O', 3, [400, 600], [750, 950]],
  ['U', 4, [240, 380], [550, 750]],
])('%s has its own two formants', (_, vowel, first, second) => {
  const wet = spectrum(vowelOn(NOISE, vowel));
  const dry = spectrum(during(hearNote(NOISE, 48, 3.3), 0.3));
  const gain = (hertz) => wet.band(hertz - 20, hertz + 20) - dry.band(hertz - 20, hertz + 20);
  const peaks = [];
  for (let hertz = 160; hertz < 2600; hertz += 40) {
    if (gain(hertz) > Math.max(gain(hertz - 40), gain(hertz + 40))) peaks.push(hertz);
  }
  [first, second].forEach(([low, high], formant) => {
    expect(peaks[formant]).toBeGreaterThanOrEqual(low);
    expect(peaks[formant]).toBeLessThanOrEqual(high);
  });
});

test('no vowel is much louder or softer than the dry sound', () => {
  const dry = loudness(hearNote(SAW, 48));
  for (const vowel of [0, 1, 2, 3, 4])
    expect(Math.abs(loudness(vowelOn(SAW, vowel)) - dry)).toBeLessThan(4);
});
