import { PARAM_IDS } from '@/src/patch/parameters';
import { DIRECTIONS } from '@/src/patch/sound';
import { difference, during, NO_CLICK, sharpestCorner, spectrum } from '@/test/sound/measure';
import { circling, hear, key, moving, patch, pattern, POSES, tilt } from '@/test/sound/scores';

describe('every parameter changes the sound', () => {
  // Every block is in the path, and the arp gives each envelope all of its stages.
  const everything = {
    'oscA.morph': 0.5,
    'oscA.route': 0,
    'oscB.level': 0.7,
    'oscB.morph': 0.5,
    'fm.amount': 0.1,
    'noise.level': 0.4,
    'amp.decay': 0.05,
    'amp.sustain': 0.5,
    'amp.release': 0.3,
    'pitchEnv.amount': 3,
    'filter.envAmount': 2,
    'filter.decay': 0.05,
    'filter.sustain': 0.6,
    'voice.delay.time': 0.04,
    'voice.delay.mix': 0.4,
    'fx.formant.mix': 0.4,
    'fx.delay.time': 0.07,
    'fx.delay.mix': 0.4,
    'fx.reverb.size': 0.7,
    'fx.reverb.mix': 0.5,
  };

  function play(id, setting, pose = { x: 0, y: 0 }) {
    const preset = patch(everything, { links: { [id]: setting }, arp: { enabled: true } });
    return hear({ seconds: 0.6, preset, events: [tilt(0, pose), ...key(57)] });
  }

  test('there are 46', () => expect(PARAM_IDS).toHaveLength(46));

  test.each(PARAM_IDS)('%s, by its slider and by each direction', (id) => {
    const low = play(id, { value: 0.2 });
    const high = play(id, { value: 0.8 });
    expect(difference(low, high)).toBeGreaterThan(-26);

    for (const direction of DIRECTIONS) {
      const linked = { value: 0.2, [direction]: 0.6 };
      const { x, y } = POSES[direction];
      expect(difference(high, play(id, linked, { x: x * 1.1, y: y * 1.1 }))).toBeLessThan(-80);
      expect(difference(low, play(id, linked, { x: -x, y: -y }))).toBeLessThan(-80);
    }
  });
});

describe('gliding', () => {
  const smooth = {
    'oscA.route': 0,
    'oscB.level': 0.5,
    'oscB.route': 1,
    'filter.freq': 200,
    'voice.delay.mix': 0.3,
    'fx.formant.mix': 0.3,
    'fx.delay.time': 0.1,
    'fx.delay.mix': 0.3,
    'fx.reverb.mix': 0.2,
    'amp.attack': 0.05,
    'master.volume': 0.5,
  };
  // These make corners on purpose.
  const GRITTY = ['noise.level', 'voice.downsample', 'fx.bitDepth', 'oscA.morph', 'oscB.morph'];

  test.each(PARAM_IDS.filter((id) => !GRITTY.includes(id) && !id.endsWith('family')))(
    'a fast tilt of %s makes no click',
    (id) => {
      const preset = patch(smooth, { links: { [id]: { value: 0.4, left: -0.4, right: 0.6 } } });
      const sound = hear({ seconds: 2, preset, events: [...key(45), ...circling(0.5, 2, 3)] });
      expect(sharpestCorner(during(sound, 0.4))).toBeLessThan(NO_CLICK);
    },
  );

  test.each([
    ['route', { 'oscA.route': 0, 'filter.freq': 5000 }],
    ['level', { 'oscA.level': 0 }],
    ['tuning', { 'oscA.coarse': 12 }],
  ])('a %s switched at a stroke makes no click', (_, change) => {
    const events = [...key(45), { at: 0.302, load: patch(change) }, { at: 0.602, load: patch() }];
    expect(sharpestCorner(during(hear({ seconds: 1, preset: patch(), events }), 0.1))).toBeLessThan(
      NO_CLICK,
    );
  });

  test.each(['oscA', 'oscB'])(
    'switching %s’s family adds no corner to the triangle’s own',
    (osc) => {
      const alone = { 'oscA.level': 0, [`${osc}.level`]: 1, [`${osc}.route`]: 1 };
      const play = (family) => {
        const preset = patch(alone, { links: { [`${osc}.family`]: family } });
        return sharpestCorner(
          during(hear({ seconds: 2, preset, events: [...key(45), ...circling(0, 2, 3)] }), 0.1),
        );
      };
      expect(play({ value: 0, right: 1 })).toBeLessThan(play({ value: 0 }) + 1);
    },
  );

  test('the measure does hear a note cut short', () => {
    const sound = hear({ seconds: 0.5, preset: patch(), events: key(45) }).fill(0, 10100);
    expect(sharpestCorner(during(sound, 0.1))).toBeGreaterThan(-10);
  });

  test.each([
    'master.volume',
    'oscA.level',
    'oscA.morph',
    'amp.sustain',
    'filter.freq',
    'fx.formant.mix',
  ])('rocking %s leaves no 60 Hz zipper', (id) => {
    const preset = patch(
      { 'oscA.route': 0, 'filter.freq': 880, 'filter.resonance': 0 },
      { links: { [id]: { value: 0.2, right: 0.6 } } },
    );
    const rocking = moving(0, 2, (seconds) => ({ x: 0.5 + 0.4 * Math.sin(10 * seconds), y: 0 }));
    const parts = spectrum(
      during(hear({ seconds: 2, preset, events: [...key(81), ...rocking] }), 0.5),
    );
    const zipper = parts.strongest((hertz) => Math.abs(Math.abs(hertz - 880) - 60) < 8);
    expect(zipper - parts.strongest(() => true)).toBeLessThan(-45);
  });
});

test('what changes in silence is in place for the next note', () => {
  const quiet = patch({ 'master.volume': 0.1 }, { patterns: [pattern([69])] });
  const start = { at: 0.1, sequencer: 'start' };
  const loaded = hear({ seconds: 0.3, preset: patch(), events: [{ at: 0.1, load: quiet }, start] });
  expect(loaded).toEqual(hear({ seconds: 0.3, preset: quiet, events: [start] }));
});
