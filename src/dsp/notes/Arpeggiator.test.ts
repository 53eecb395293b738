import { during, gaps, loudness, noteHeard, onsets, toFrames } from '@/test/sound/measure';
import { hear, key, melody, notesPlayed, patch, pattern } from '@/test/sound/scores';

const arp = (settings = {}, values = {}, patterns = []) =>
  patch(values, { arp: { enabled: true, ...settings }, patterns });
const START = { at: 0, sequencer: 'start' };
const inMs = (notes) => notes.map(({ note, frame }) => [note, Math.round(frame / 44.1)]);

test('tick k plays sorted[k mod n] + transpose[k mod steps]', () => {
  const events = [67, 60, 64].flatMap((note) => key(note));
  expect(melody({ seconds: 0.85, preset: arp({ steps: 2, transpose: [0, 12] }), events })).toEqual([
    60, 76, 67, 72, 64, 79, 60,
  ]);
});

test.each([
  ['1/1', 240, 0, 1000],
  ['1/8T', 100, 0, 200],
  ['1/32', 75, 37, 137],
])('%s at %i BPM plus %i ms is %i ms', (syncDiv, bpm, offset, period) => {
  const preset = arp({ syncDiv }, { 'seq.bpm': bpm, 'arp.msOffset': offset });
  const heard = gaps(onsets(hear({ seconds: 2.2, preset, events: key(69) })));
  expect(heard.length).toBeGreaterThan(1);
  for (const gap of heard) expect(Math.abs(gap - period * 44.1)).toBeLessThan(1);
});

test('the gate sets each note’s length; 0 is a rest', () => {
  const sound = hear({
    seconds: 2,
    preset: arp({ syncDiv: '1/4', gate: [0.2, 0, 1, 0.5] }),
    events: key(69),
  });
  const sounds = (from, to) => loudness(during(sound, from, to)) > -100;
  expect([
    sounds(0.09, 0.1),
    sounds(0.11, 1),
    sounds(1.49, 1.5),
    sounds(1.74, 1.75),
    sounds(1.76, 2),
  ]).toEqual([true, false, true, true, false]);
});

test('with the sequencer stopped, each first key starts it at once, from step 1', () => {
  const events = [...key(60, 0.03, 0.2), ...key(62, 0.24, 0.4)];
  const notes = notesPlayed({ seconds: 1, preset: arp({ transpose: [0, 5, 7] }), events });
  expect(inMs(notes)).toEqual([
    [60, 30],
    [65, 155],
    [62, 240],
    [67, 365],
  ]);
});

test('with it running, a key waits for the sequencer’s grid, even a tap too short to meet it', () => {
  const notes = notesPlayed({ seconds: 1, preset: arp(), events: [START, ...key(60, 0.3, 0.32)] });
  expect(inMs(notes)).toEqual([[60, 375]]);
});

test('a held note doesn’t hide a short one', () => {
  const events = [START, { at: 0, hold: 48 }, ...key(72, 0.15, 0.2)];
  expect(melody({ seconds: 0.45, preset: arp(), events })).toEqual([48, 48, 72, 48]);
});

test('a chord that is let go is forgotten', () => {
  const events = [...key(60, 0, 0.2), ...key(64, 0.01, 0.2), ...key(72, 0.35, 0.55)];
  expect(melody({ seconds: 2, preset: arp({ syncDiv: '1/4' }), events })).toEqual([60, 72]);
});

test('a tap whose down and up arrive together plays once', () => {
  expect(melody({ seconds: 1, preset: arp(), events: key(60, 0.1, 0.1) })).toEqual([60]);
});

test('it takes notes from both sources, and the sequencer goes first on a tie', () => {
  const preset = arp({}, {}, [pattern([48], { lengthSteps: 1 }, '1/4')]);
  expect(melody({ seconds: 0.7, preset, events: [START, { at: 0, hold: 72 }] })).toEqual([
    48, 72, 48, 72, 48, 72,
  ]);
});

test('a reset restarts the steps and the clock on the bar', () => {
  const preset = arp(
    { syncDiv: '1/4', resetEnabled: true, transpose: [0, 1, 2, 3] },
    { 'arp.msOffset': 200 },
  );
  expect(inMs(notesPlayed({ seconds: 4.2, preset, events: key(60) }))).toEqual([
    [60, 0],
    [61, 700],
    [62, 1400],
    [60, 2000],
    [61, 2700],
    [62, 3400],
    [60, 4000],
  ]);
});

test('a reset that falls on a tick plays one note, not two', () => {
  const preset = arp({ syncDiv: '1/8T', resetEnabled: true }, { 'seq.bpm': 233 });
  const frames = notesPlayed({ seconds: 30, preset, events: key(60) }).map(({ frame }) => frame);
  for (const gap of gaps(frames)) expect(Math.abs(gap - toFrames(20 / 233))).toBeLessThanOrEqual(1);
});

test('a new division lands on the beat', () => {
  const events = [START, ...key(60), { at: 0.3, arp: { syncDiv: '1/4' } }];
  expect(inMs(notesPlayed({ seconds: 1.2, preset: arp(), events })).map(([, ms]) => ms)).toEqual([
    0, 125, 250, 500, 1000,
  ]);
});

test('switching it off under a key leaves that key sounding, until it lifts', () => {
  const events = [...key(60, 0, 1), { at: 0.3, arp: { enabled: false } }];
  const sound = hear({ seconds: 1.5, preset: arp({ transpose: [7, 7, 7, 7] }), events });
  expect(onsets(during(sound, 0.32, 1))).toHaveLength(1);
  expect(noteHeard(during(sound, 0.4, 1))).toBe(60);
  expect(loudness(during(sound, 1.05))).toBeLessThan(-120);
});
