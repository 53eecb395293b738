import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionPills, type Section } from '@/src/components/control/SectionPills';
import { Pane } from '@/src/components/Pane';
import { EditorHeader } from '@/src/components/shell/EditorHeader';

import { ArpRate } from './ArpRate';
import { ArpReset } from './ArpReset';
import { ArpScale } from './ArpScale';
import { ArpSteps } from './ArpSteps';

const SECTIONS: (Section & { content: ReactNode })[] = [
  { label: 'Rate', params: ['arp.msOffset'], content: <ArpRate /> },
  { label: 'Steps', content: <ArpSteps /> },
  { label: 'Reset', content: <ArpReset /> },
  { label: 'Scale', content: <ArpScale /> },
];

export function ArpScreen() {
  const [shown, setShown] = useState(0);
  return (
    <>
      <EditorHeader title="Arp" />
      <SectionPills sections={SECTIONS} selected={shown} onSelect={setShown} />
      <View style={styles.fill}>
        {SECTIONS.map(({ label, content }, index) => (
          <Pane key={label} shown={index === shown} style={styles.fill}>
            {content}
          </Pane>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
