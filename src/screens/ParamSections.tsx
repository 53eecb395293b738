import { useDeferredValue, useState } from 'react';

import { CardColumns } from '@/src/components/CardColumns';
import { EnvelopeCurve } from '@/src/components/control/EnvelopeCurve';
import type { EnvelopeName } from '@/src/components/control/envelopePath';
import { ParamCard } from '@/src/components/control/ParamCard';
import { SectionPills, type Section } from '@/src/components/control/SectionPills';
import { EditorHeader } from '@/src/components/shell/EditorHeader';

export type ParamSection = Required<Section> & { envelope?: EnvelopeName };

// As many cards as a phone shows whole. Those further down follow a moment later.
const IN_VIEW = 3;

/** A screen of five-part controls, one section at a time. */
export function ParamSections({ title, sections }: { title: string; sections: ParamSection[] }) {
  const [shown, setShown] = useState(0);
  const { params, envelope } = sections[shown];
  const below = useDeferredValue(params).slice(IN_VIEW, params.length);
  return (
    <>
      <EditorHeader title={title} />
      <SectionPills sections={sections} selected={shown} onSelect={setShown} />
      {envelope && <EnvelopeCurve envelope={envelope} />}
      <CardColumns page={shown}>
        {[...params.slice(0, IN_VIEW), ...below].map((id, place) => (
          // Keyed by place: giving a card another parameter costs far less than building one.
          <ParamCard key={place} id={id} />
        ))}
      </CardColumns>
    </>
  );
}
