import { useShallow } from 'zustand/react/shallow';

import { isLinked } from '@/src/patch/modulation';
import type { ParamId } from '@/src/patch/parameters';

import { useApp, useSlice } from '../appState';
import { Pills } from '../Pills';

export type Section = { label: string; params?: ParamId[] };

type Props = { sections: Section[]; selected: number; onSelect(index: number): void };

/** A dot marks each section that has a tilt link. */
export function SectionPills({ sections, selected, onSelect }: Props) {
  const linked = useSlice(
    useApp().sound.store,
    useShallow(({ sound }) =>
      sections.map(({ params }) => params?.some((id) => isLinked(sound.params[id]))),
    ),
  );
  const items = sections.map(({ label }, index) => ({
    label,
    mark: linked[index] ? 'linked to tilt' : undefined,
  }));
  return <Pills name="Sections" items={items} selected={selected} onSelect={onSelect} />;
}
