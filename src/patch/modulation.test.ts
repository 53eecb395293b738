import { AT_REST, createFollower, modulate } from './modulation';
import { PARAMS } from './parameters';

test('adds each direction’s share to the value, and clamps', () => {
  const setting = { value: 0.5, left: -1, right: 0.5, back: 0.25, forward: 1 };
  expect(modulate(setting, { ...AT_REST, right: 0.5, back: 0.5 })).toBe(0.875);
  expect(modulate(setting, { ...AT_REST, left: 1 })).toBe(0);
  expect(modulate(setting, { ...AT_REST, forward: 1 })).toBe(1);
});

function follow(id, tilts, setting = { ...AT_REST, value: 0, right: 1 }) {
  const follower = createFollower(PARAMS[id]);
  return tilts.map((right) => follower(setting, { ...AT_REST, right }));
}

test('a choice switches at 0.5, and doesn’t chatter there', () => {
  expect(follow('oscA.route', [0, 0.49, 0.5, 0.49, 0.51, 0.48, 0.4, 0.49, 0.5])).toEqual([
    0, 0, 1, 1, 1, 1, 0, 0, 1,
  ]);
});

test('nor do semitones', () => {
  const steps = follow(
    'oscA.coarse',
    [0, 10.4, 10.55, 10.45, 10.55, 10.3, 9.9].map((step) => step / 48),
  );
  expect(steps.map((position) => Math.round(position * 48))).toEqual([0, 10, 11, 11, 11, 11, 10]);
});

test('at rest, a choice is always back at its value', () => {
  expect(follow('oscA.route', [0, 0.03, 0], { ...AT_REST, value: 0.49, right: 1 })).toEqual([
    0, 1, 0,
  ]);
});
