import { AT_REST } from '@/src/patch/modulation';

import { toDirections } from './directions';

test.each([
  ['splits the axes', { x: -0.4, y: 0.25 }, {}, { left: 0.4, back: 0.25 }],
  [
    'subtracts the neutral pose',
    { x: 0.75, y: 0 },
    { neutralX: 0.25, neutralY: 0.5 },
    { right: 0.5, forward: 0.5 },
  ],
  ['scales and clamps', { x: 0.25, y: -0.8 }, { sensitivity: 2 }, { right: 0.5, forward: 1 }],
  [
    'applies the dead zone last, without rescaling',
    { x: 0.09, y: 0.11 },
    { sensitivity: 2, deadZone: 0.2 },
    { back: 0.22 },
  ],
])('%s', (_, pose, tuning, wanted) => {
  const plain = { sensitivity: 1, deadZone: 0, neutralX: 0, neutralY: 0 };
  expect(toDirections(pose, { ...plain, ...tuning })).toEqual({ ...AT_REST, ...wanted });
});
