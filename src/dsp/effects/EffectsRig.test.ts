import { toPresetContent } from '@/src/patch/presetSchema';
import { STARTER_SOUNDS } from '@/src/patch/starterSounds';
import { during, loudness, NO_CLICK, peak, sharpestCorner } from '@/test/sound/measure';
import { circling, hear, key, patch, SAW } from '@/test/sound/scores';

test.each([0, 0.2, 1])(
  'the highest feedback under violent tilt stays bounded and dies away (swing %d)',
  (swing) => {
    const highest = {
      ...SAW,
      'oscA.route': 0,
      'filter.resonance': 1,
      'voice.delay.feedback': 0.95,
      'voice.delay.mix': 0.5,
      'fx.delay.feedback': 0.95,
      'fx.delay.mix': 0.5,
      'fx.reverb.size': 1,
      'fx.reverb.damping': 0,
      'fx.reverb.mix': 0.5,
      // Low, so that it isn't the limiter that does the bounding.
      'master.volume': 0.2,
    };
    const thrown = (value) => ({ value, left: -swing, right: swing, back: swing / 2 });
    const links = {
      'filter.freq': { value: 0.5, left: -1, right: 1 },
      'voice.delay.time': thrown(0.4),
      'fx.delay.time': thrown(0.3),
      'fx.delay.pitch': thrown(0.5),
    };
    const chord = [40, 47, 52, 56, 59].flatMap((note) => key(note, 0, 5));
    const sound = hear({
      seconds: 120,
      preset: patch(highest, { links }),
      events: [...chord, ...circling(0, 120, 7)],
    });
    expect(loudness(during(sound, 1, 5))).toBeGreaterThan(-55);
    expect(peak(sound)).toBeLessThan(0.5);
    expect(loudness(during(sound, 115))).toBeLessThan(loudness(during(sound, 1, 5)) - 60);
  },
);

test('loading a sound over ringing tails makes no click', () => {
  const ringing = {
    'amp.attack': 0.02,
    'amp.release': 0.2,
    'voice.delay.mix': 0.5,
    'fx.delay.mix': 0.5,
    'fx.reverb.mix': 0.3,
  };
  const other = {
    'voice.delay.time': 0.004,
    'voice.delay.feedback': 0.95,
    'fx.delay.time': 0.7,
    'fx.delay.pitch': 5,
    'fx.delay.mix': 1,
    'fx.formant.mix': 0.7,
    'fx.reverb.size': 1,
    'fx.reverb.damping': 1,
    'fx.reverb.mix': 0.6,
  };
  const events = [...key(45, 0, 0.8), { at: 0.9, load: patch(other) }];
  const sound = hear({ seconds: 3, preset: patch(ringing), events });
  expect(loudness(during(sound, 1, 1.5))).toBeGreaterThan(-40);
  expect(sharpestCorner(during(sound, 0.5))).toBeLessThan(NO_CLICK);
});

test.each([
  ['unheard', {}],
  [
    'short',
    {
      'voice.delay.time': 0.02,
      'voice.delay.mix': 0.5,
      'fx.delay.time': 0.02,
      'fx.delay.mix': 0.5,
    },
  ],
])('a load brings no note back out of silence from effects that were %s', (_, before) => {
  const after = {
    'voice.delay.time': 1,
    'voice.delay.mix': 0.5,
    'fx.delay.time': 1.5,
    'fx.delay.mix': 0.5,
    'fx.reverb.mix': 0.5,
  };
  const events = [...key(60, 0, 0.2), { at: 0.9, load: patch(after) }];
  expect(peak(during(hear({ seconds: 2.5, preset: patch(before), events }), 0.9))).toBeLessThan(
    1e-5,
  );
});

test('no starter sound bursts out when it is loaded over another’s tail', () => {
  const chord = [48, 55, 64].flatMap((note) => key(note, 0, 1));
  STARTER_SOUNDS.forEach((_, starter) => {
    for (const { sound: next } of STARTER_SOUNDS) {
      const sound = hear({
        seconds: 2.5,
        starter,
        events: [...chord, { at: 1.2, load: toPresetContent(next) }],
      });
      expect(peak(during(sound, 1.2))).toBeLessThan(peak(during(sound, 0, 1.2)) * 1.5);
    }
  });
});
