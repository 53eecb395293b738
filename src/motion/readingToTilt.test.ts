import { difference } from '@/test/sound/measure';
import { hear, key } from '@/test/sound/scores';

import { toDirections } from './directions';
import { createTiltReader, toDisplayAxes } from './readingToTilt';

const radians = (degrees) => (degrees * Math.PI) / 180;
const read = (reading, system = 'android') => createTiltReader(system)(reading);
const near = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

/** Android's reading with the top edge raised by `pitch`, then the right edge dropped by `roll`. */
const held = (pitch, roll = 0) => ({
  x: -Math.sin(radians(roll)),
  y: Math.sin(radians(pitch)) * Math.cos(radians(roll)),
  z: Math.cos(radians(pitch)) * Math.cos(radians(roll)),
});

test.each([
  ['ios', { x: 0.7, y: 0, z: -0.7 }, near(1, 0)],
  ['ios', { x: 0, y: -0.7, z: -0.7 }, near(0, 1)],
  ['ios', { x: 0, y: 0, z: -1 }, { x: 0, y: 0 }],
  ['android', { x: -0.7, y: 0, z: 0.7 }, near(1, 0)],
  ['android', { x: 0, y: -0.7, z: 0.7 }, near(0, -1)],
  ['android', { x: 0, y: 0, z: 1 }, { x: 0, y: 0 }],
  ['android', { x: 0, y: 1, z: 0 }, near(0, 2)],
  ['android', held(135), near(0, 3)],
])('%s reading %j', (system, reading, tilt) => {
  expect(read(reading, system)).toEqual(tilt);
});

test('an iOS and an Android reading of the same pose sound the same', () => {
  const play = (accelerometer) =>
    hear({ seconds: 0.5, events: [{ at: 0.1, accelerometer }, ...key(60)] });
  const ios = play({ os: 'ios', x: 0.4, y: 0.3, z: -0.86 });
  expect(difference(ios, play({ os: 'android', x: -0.4, y: -0.3, z: 0.86 }))).toBeLessThan(-200);
  expect(difference(ios, play({ os: 'android', x: 0.4, y: 0.3, z: 0.86 }))).toBeGreaterThan(-6);
});

test('calibrated at 50°, all four directions still reach 1', () => {
  const neutral = read(held(50));
  const tuning = { sensitivity: 1, deadZone: 0.03, neutralX: neutral.x, neutralY: neutral.y };
  const lean = (pitch, roll) => toDirections(read(held(pitch, roll)), tuning);
  expect([lean(96).back, lean(4).forward, lean(50, 45).right, lean(50, -45).left]).toEqual([
    1, 1, 1, 1,
  ]);
});

test.each([
  ['face down', { x: 0.02, y: -0.01, z: -1 }],
  ['in free fall', { x: 0.01, y: 0.02, z: 0 }],
  ['on a broken reading', { x: NaN, y: 0, z: 1 }],
])('%s, the last reading holds', (_, reading) => {
  const reader = createTiltReader('android');
  const before = reader(held(30));
  expect([reading, reading, reading].map(reader)).toEqual([before, before, before]);
});

test('a finger striking a key doesn’t move the reading', () => {
  for (const pitch of [0, 10, 25, 40, 50]) {
    for (const knock of [-0.3, 0.3]) {
      const pose = held(pitch);
      const tilts = [pose, { ...pose, z: pose.z + knock }, pose].map(createTiltReader('android'));
      expect(tilts).toEqual(Array(3).fill(read(pose)));
    }
  }
});

test('a hard swing is held back by one sample at most', () => {
  const swung = { x: -1, y: 0, z: 1 };
  expect([held(0), swung, swung].map(createTiltReader('android'))[2]).toEqual(near(1, 0));
});

test('on a turned tablet, the axes follow the display', () => {
  const bottomEdgeDown = { x: 0, y: 1 };
  expect([0, 1, 2, 3].map((turns) => toDisplayAxes(bottomEdgeDown, turns))).toEqual([
    near(0, 1),
    near(1, 0),
    near(0, -1),
    near(-1, 0),
  ]);
});
