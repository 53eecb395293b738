import { playScore } from '@/scripts/score/playScore';
import { during, NO_CLICK, sharpestCorner } from '@/test/sound/measure';
import { hear, key, patch } from '@/test/sound/scores';

const rolled = (notes) => notes.flatMap((note, order) => key(note, order * 0.05));

function notesSounding(events) {
  const { engine, renderUntil } = playScore({
    seconds: 1,
    preset: patch({ 'amp.release': 5 }),
    events,
  });
  renderUntil();
  const { voices } = engine.readStatus();
  return voices
    .filter(({ state }) => state)
    .map(({ note }) => note)
    .sort();
}

test('a new note takes an idle voice before one in release', () => {
  expect(notesSounding([...key(60, 0, 0.1), ...key(62, 0.2)])).toEqual([60, 62]);
});

test('then one in release before the oldest', () => {
  const events = [...rolled([60, 61, 62, 63, 64]), { at: 0.4, keyUp: 63 }, ...key(70, 0.5)];
  expect(notesSounding(events)).toEqual([60, 61, 62, 64, 70]);
});

test('the first note of a six-note chord is its oldest', () => {
  expect(notesSounding([65, 60, 61, 62, 63, 64].flatMap((note) => key(note)))).toEqual([
    60, 61, 62, 63, 64,
  ]);
});

test('a stolen note doesn’t return, and lifting its key ends no other', () => {
  const events = [
    ...rolled([60, 61, 62, 63, 64, 65]),
    { at: 0.4, keyUp: 64 },
    { at: 0.6, keyUp: 60 },
  ];
  const { engine, renderUntil } = playScore({ seconds: 1, preset: patch(), events });
  for (const seconds of [0.55, 1]) {
    renderUntil(seconds);
    const held = engine.readStatus().voices.filter((voice) => voice.held);
    expect(held.map(({ note }) => note).sort()).toEqual([61, 62, 63, 65]);
  }
});

test('stealing doesn’t click', () => {
  const preset = patch({ 'amp.attack': 0.005, 'master.volume': 0.4 });
  const events = rolled([48, 50, 52, 53, 55, 57, 59, 60, 62, 64, 65, 67]);
  expect(sharpestCorner(during(hear({ seconds: 0.8, preset, events }), 0.22))).toBeLessThan(
    NO_CLICK,
  );
});
