import { PARAMS } from '@/src/patch/parameters';

import { beginKnobDrag, beginSliderDrag, nudge } from './drags';

function dragging(begin, value, range) {
  const binding = { getState: () => value, adjust: (next) => (value = next) };
  const tick = jest.fn();
  const drag = begin({ binding, range, tick });
  function move(distance, stray = 0) {
    drag.move(distance, stray);
    return value;
  }
  return { move, ticks: () => tick.mock.calls.length };
}

test('a slider moves at a tenth of the speed from 60 pt off its track', () => {
  const { move } = dragging(beginSliderDrag, 0.5, PARAMS['filter.freq']);
  expect([move(0.1, 59), move(0.1, 60)]).toEqual([expect.closeTo(0.6), expect.closeTo(0.61)]);
});

test('it comes straight back from an overshoot', () => {
  const { move } = dragging(beginSliderDrag, 0.5, PARAMS['filter.freq']);
  expect([move(2), move(-0.1)]).toEqual([1, 0.9]);
});

test('a stepped one adds up small moves, and ticks once a step', () => {
  const { move, ticks } = dragging(beginSliderDrag, 0.5, PARAMS['oscA.coarse']);
  for (let count = 0; count < 30; count++) move(1 / 480);
  expect([move(0), ticks()]).toEqual([27 / 48, 3]);
});

test('a knob catches at 0 with one tick, and reaches exactly −1 and 1', () => {
  const { move, ticks } = dragging(beginKnobDrag, 0.1);
  expect([move(-13), move(-6), move(-6), ticks()]).toEqual([0, 0, 0, 1]);
  expect([move(-15), move(-500), move(256), ticks()]).toEqual([-0.1, -1, 1, 2]);
});

test('a screen reader’s step is a semitone, the other choice, or a twentieth', () => {
  expect(nudge(PARAMS['oscA.coarse'], 0.5, 1)).toBe(25 / 48);
  expect(nudge(PARAMS['oscA.route'], 0, 1)).toBe(1);
  expect(nudge(PARAMS['filter.freq'], 0.5, -1)).toBe(0.45);
});
