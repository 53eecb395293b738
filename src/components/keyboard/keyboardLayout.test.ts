import { layOutKeyboard, padAt } from './keyboardLayout';

const pads = layOutKeyboard(312, 360);

function sweep(y) {
  const met = Array.from({ length: 312 }, (_, x) => padAt(pads, x, y));
  return [...new Set(met)].map((pad) =>
    pad?.kind === 'hold' ? `hold ${pad.offset}` : pad?.offset,
  );
}

test('a finger meets every semitone high on a row, and the white keys low on it', () => {
  expect(sweep(230)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  expect(sweep(130)).toEqual([12, 14, 16, 17, 19, 21, 23]);
});

test('black keys have their holds above, and white keys below', () => {
  expect(sweep(190)).toEqual([undefined, 'hold 1', 'hold 3', 'hold 6', 'hold 8', 'hold 10']);
  expect(sweep(350)).toEqual([0, 2, 4, 5, 7, 9, 11].map((offset) => `hold ${offset}`));
});
