import { useDeferredValue, useState } from 'react';

import { CardColumns } from '@/src/components/CardColumns';
import { EnvelopeCurve } from '@/src/components/control/EnvelopeCurve';
import type { EnvelopeName } from '@/src/components/control/envelopePath';
import { ParamCard } from '@/src/components/control/ParamCard';
import { SectionPills, type Section } from '@/src/components/control/SectionPills';
import { EditorHeader } from '@/src/components/shell/EditorHeader';
import type { ParamId } from '@/src/patch/parameters';

export type ParamSection = Required<Section> & { envelope?: EnvelopeName };

// As many cards as a phone shows whole. Those further down follow a moment later.
const IN_VIEW = 3;

const longest = (sections: ParamSection[]) =>
  sections
    .map(({ params }) => params)
    .reduce((most, ids) => (ids.length > most.length ? ids : most));

const deal = (params: ParamId[], cards: ParamId[]) => cards.map((id, place) => params[place] ?? id);

/** A screen of five-part controls, one section at a time. */
export function ParamSections({ title, sections }: { title: string; sections: ParamSection[] }) {
  const [shown, setShown] = useState(0);
  // A shorter section leaves the last cards spare, each still with the parameter that it had.
  const [cards, setCards] = useState(() => deal(sections[0].params, longest(sections)));
  const { params, envelope } = sections[shown];
  const below = useDeferredValue(cards).slice(IN_VIEW);
  const count = Math.min(params.length, Math.max(IN_VIEW, useDeferredValue(params.length)));

  function open(index: number) {
    setShown(index);
    setCards((before) => deal(sections[index].params, before));
  }

  return (
    <>
      <EditorHeader title={title} />
      <SectionPills sections={sections} selected={shown} onSelect={open} />
      {envelope && <EnvelopeCurve envelope={envelope} />}
      <CardColumns page={shown} count={count}>
        {[...cards.slice(0, IN_VIEW), ...below].map((id, place) => (
          // Keyed by place: giving a card another parameter costs far less than building one.
          <ParamCard key={place} id={id} />
        ))}
      </CardColumns>
    </>
  );
}
