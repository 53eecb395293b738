import { playScore } from '@/scripts/score/playScore';
import { stepPartField } from '@/src/patch/fields';
import { channel, during, loudness, noteHeard } from '@/test/sound/measure';
import { hear, key, melody, notesPlayed, patch, pattern } from '@/test/sound/scores';

const START = { at: 0, sequencer: 'start' };
const playing = (...patterns) => patch({}, { patterns });

test('a pattern loops at its own length, and skips steps that are off', () => {
  expect(
    melody({ seconds: 0.8, preset: playing(pattern([60, null, 64])), events: [START] }),
  ).toEqual([60, 64, 60, 64, 60]);
});

test('a queued pattern starts at the next step 1, at its own rate', () => {
  const preset = playing(pattern([60, 61, 62, 63]), pattern([70, 71], {}, '1/4'));
  const notes = notesPlayed({ seconds: 1.2, preset, events: [START, { at: 0.15, pattern: 1 }] });
  expect(notes.slice(3)).toEqual([
    { note: 63, frame: 16538 },
    { note: 70, frame: 22050 },
    { note: 71, frame: 44100 },
  ]);
});

test('a change of rate leaves step 1 on the beat', () => {
  const at = (rate) => playing(pattern([60, null, null, null], {}, rate));
  const events = [START, { at: 0.6, load: at('1/8') }, { at: 1.3, load: at('1/16') }];
  const notes = notesPlayed({ seconds: 2.2, preset: at('1/16'), events });
  expect(notes.map(({ frame }) => frame / 22050)).toEqual([0, 1, 2, 3, 4]);
});

test('a step has its own velocity and length', () => {
  const play = (step) =>
    hear({ seconds: 0.5, preset: playing(pattern([69, null, null, null], step)), events: [START] });
  const long = play({ velocity: 1, lengthSteps: 3 });
  const short = play({ velocity: 0.25, lengthSteps: 0.25 });
  expect(loudness(during(long, 0, 0.03)) - loudness(during(short, 0, 0.03))).toBeCloseTo(12, 0);
  expect(loudness(during(long, 0.36, 0.375))).toBeGreaterThan(-20);
  expect(loudness(during(long, 0.385))).toBeLessThan(-120);
  expect(loudness(during(short, 0.04))).toBeLessThan(-120);
});

test('a long step that meets its own pitch retriggers it, and isn’t ended by the old one', () => {
  const score = {
    seconds: 0.99,
    preset: playing(pattern([60, null, 60, ...Array(5).fill(null)], { lengthSteps: 4 })),
    events: [START],
  };
  expect(melody(score)).toEqual([60, 60]);
  expect(loudness(during(hear(score), 0.7, 0.75))).toBeGreaterThan(-22);
  expect(loudness(during(hear(score), 0.77))).toBeLessThan(-120);
});

test('an edit is heard within the same cycle', () => {
  const { instrument, renderUntil } = playScore({
    seconds: 1,
    preset: playing(pattern([60, 60], {}, '1/4')),
    events: [START],
  });
  renderUntil(0.49);
  instrument.sound.set(stepPartField(0, 1, 'note'), 67);
  expect(noteHeard(channel(renderUntil(0.75)))).toBe(67);
});

test('lifting a finger doesn’t end the sequencer’s note, and stopping does', () => {
  const events = [START, ...key(60, 0.1, 0.2), { at: 0.6, sequencer: 'stop' }];
  const sound = hear({
    seconds: 1,
    preset: playing(pattern([60], { lengthSteps: 1 }, '1/1')),
    events,
  });
  expect(loudness(during(sound, 0.5, 0.6))).toBeGreaterThan(-22);
  expect(loudness(during(sound, 0.62))).toBeLessThan(-120);
});

test('the held-note cut compares pitches before the scale', () => {
  const preset = patch({}, { arp: { scaleLock: true }, patterns: [pattern([null, 60, 63])] });
  const { engine, renderUntil } = playScore({
    seconds: 0.5,
    preset,
    events: [START, { at: 0, hold: 61 }, { at: 0, hold: 63 }],
  });
  renderUntil();
  expect(engine.readStatus().holds).toEqual([61]);
});
