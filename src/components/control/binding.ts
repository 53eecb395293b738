import { toGrain, toPosition } from '@/src/patch/curve';
import type { Field } from '@/src/patch/fields';
import type { Range } from '@/src/patch/parameters';
import type { WorkingSound } from '@/src/state/workingSound';

import type { Source } from '../appState';

/** A number that a control edits: `adjust` on each move, and `commit` when the gesture ends. */
export type Binding = Source<number> & { adjust(value: number): void; commit(): void };

export function bindField(sound: WorkingSound, field: Field<number>): Binding {
  return {
    subscribe: sound.store.subscribe,
    getState: () => field.get(sound.store.getState().sound),
    adjust: (value) => sound.adjust(field, value),
    commit: () => sound.commit(field),
  };
}

/** Shows a binding of real values as one of slider positions. */
export function asPositions(real: Binding, range: Range): Binding {
  return {
    ...real,
    getState: () => toPosition(range, real.getState()),
    adjust: (position) => real.adjust(toGrain(range, position)),
  };
}

export function setAtOnce(binding: Binding, value: number): void {
  binding.adjust(value);
  binding.commit();
}
