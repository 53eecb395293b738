import { useState } from 'react';

import { SectionPills, type Section } from '@/src/components/control/SectionPills';
import { EditorHeader } from '@/src/components/shell/EditorHeader';

import { ArpRate } from './ArpRate';
import { ArpReset } from './ArpReset';
import { ArpScale } from './ArpScale';
import { ArpSteps } from './ArpSteps';

const SECTIONS: (Section & { Content: typeof ArpRate })[] = [
  { label: 'Rate', params: ['arp.msOffset'], Content: ArpRate },
  { label: 'Steps', Content: ArpSteps },
  { label: 'Reset', Content: ArpReset },
  { label: 'Scale', Content: ArpScale },
];

export function ArpScreen() {
  const [shown, setShown] = useState(0);
  const { Content } = SECTIONS[shown];
  return (
    <>
      <EditorHeader title="Arp" />
      <SectionPills sections={SECTIONS} selected={shown} onSelect={setShown} />
      <Content />
    </>
  );
}
