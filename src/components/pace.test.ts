import { READING_PACE } from './pace';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

let now = 0;
const nextFrame = [];
globalThis.requestAnimationFrame = (callback) => nextFrame.push(callback);

function drawFrame(afterMs) {
  now += afterMs;
  nextFrame.splice(0).forEach((callback) => callback(now));
}

/** Changes a value before each frame, and lists the frames on which its text is drawn. */
function framesWithText(frames, frameMs) {
  const drawn = [];
  let frame;
  const draw = () => drawn.push(frame);
  for (frame = 0; frame < frames; frame++) {
    READING_PACE.request(draw);
    drawFrame(frameMs);
  }
  return drawn;
}

beforeEach(() => [1000, 1000].forEach(drawFrame));

test.each([
  ['60 Hz', 1000 / 60, [0, 6, 12, 18]],
  ['120 Hz', 1000 / 120, [0, 11]],
])('at %s, text follows at once and then about ten times a second', (_, frameMs, expected) => {
  expect(framesWithText(20, frameMs)).toEqual(expected);
});

test('while frames are late, text waits, but for no more than a quarter of a second', () => {
  expect(framesWithText(20, 50)).toEqual([0, 5, 10, 15]);
});

test('the last change of a drag is drawn with no further request', () => {
  const drawn = framesWithText(2, 16);
  for (let frame = 0; frame < 6; frame++) drawFrame(16);
  expect(drawn).toHaveLength(2);
  expect(nextFrame).toEqual([]);
});
