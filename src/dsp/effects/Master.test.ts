import { during, loudness, peak, spectrum } from '@/test/sound/measure';
import { hear, hearNote, key, patch } from '@/test/sound/scores';

test('volume scales the sound, down to silence', () => {
  const at = (volume) => loudness(hearNote({ 'master.volume': volume }));
  expect(at(1) - at(0.5)).toBeCloseTo(6.02, 1);
  expect(at(0)).toBeLessThan(-200);
});

test('the limiter leaves an ordinary level alone', () => {
  const events = [...key(69), ...key(76)];
  const parts = spectrum(
    during(hear({ seconds: 1, preset: patch({ 'master.volume': 1 }), events }), 0.2),
  );
  expect(parts.strongest((hertz) => hertz < 400 || hertz > 700) - parts.at(440)).toBeLessThan(-90);
});

test('and keeps the loudest chord under full scale from its first sample', () => {
  const loudest = {
    'oscA.morph': 1,
    'oscB.morph': 1,
    'oscB.level': 1,
    'oscB.route': 1,
    'master.volume': 1,
  };
  const events = [36, 48, 60, 72, 84].flatMap((note) => key(note));
  const sound = hear({
    seconds: 1,
    preset: patch({ ...loudest, 'noise.level': 1, 'noise.route': 1 }),
    events,
  });
  expect(peak(sound)).toBeGreaterThan(0.9);
  expect(peak(sound)).toBeLessThan(1);
});
