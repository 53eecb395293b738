import { useMemo } from 'react';

import type { Field } from '@/src/patch/fields';
import type { Range } from '@/src/patch/parameters';
import { BLANK_SOUND } from '@/src/patch/sound';

import { useApp } from '../appState';
import { asPositions, bindField } from './binding';
import { Slider } from './Slider';

type Props = { label: string; name?: string; range: Range; field: Field<number> };

/** A plain slider, for a part of the sound that tilt doesn't reach. */
export function FieldSlider({ label, name, range, field }: Props) {
  const { sound } = useApp();
  const editing = useMemo(
    () => ({
      binding: asPositions(bindField(sound, field), range),
      reset: () => sound.set(field, field.get(BLANK_SOUND)),
    }),
    [sound, field, range],
  );
  return <Slider label={label} name={name} range={range} {...editing} />;
}
