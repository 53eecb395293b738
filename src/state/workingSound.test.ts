import { partField } from '@/src/patch/fields';

import { createWorkingSound, fromStarter, isEdited } from './workingSound';

const FM = partField('fm.amount', 'value');
const NOISE = partField('noise.level', 'value');

function setUp() {
  const working = createWorkingSound(fromStarter(0));
  const values = () => [FM, NOISE].map((field) => field.get(working.store.getState().sound));
  return { ...working, values, now: working.store.getState };
}

test('two fingers’ drags are one undo step each, however they interleave', () => {
  const { adjust, commit, undo, values, now } = setUp();
  adjust(FM, 0.1);
  adjust(NOISE, 0.2);
  adjust(FM, 0.3);
  commit(FM);
  adjust(NOISE, 0.4);
  commit(NOISE);
  undo();
  expect(values()).toEqual([0.3, 0]);
  undo();
  expect([values(), now().canUndo, isEdited(now())]).toEqual([[0, 0], false, false]);
});

test('a drag that ends where it began is no step', () => {
  const { adjust, set, now } = setUp();
  adjust(FM, 0.5);
  set(FM, 0);
  expect(now().canUndo).toBe(false);
});

test('undoing a load brings back the edited sound and its name', () => {
  const { set, loadStarter, undo, values, now } = setUp();
  set(FM, 0.5);
  loadStarter(2);
  expect([now().origin.name, isEdited(now())]).toEqual(['Wah Bass', false]);
  undo();
  expect([now().origin.name, isEdited(now()), values()]).toEqual(['Default', true, [0.5, 0]]);
});
