import { useEffect } from 'react';

import { useApp } from '@/src/components/appState';
import { PaneTabs, type TabBarProps } from '@/src/components/shell/PaneTabs';
import { TabStrip, type Tab } from '@/src/components/shell/TabStrip';

const TABS: (Tab & { edits?: boolean })[] = [
  { route: 'index', label: 'Play', icon: 'keys' },
  { route: 'synth', label: 'Synth', icon: 'saw', edits: true },
  { route: 'arp', label: 'Arp', icon: 'stairs', edits: true },
  { route: 'sequencer', label: 'Sequencer', icon: 'grid', edits: true },
  { route: 'effects', label: 'Effects', icon: 'ripples', edits: true },
  { route: 'presets', label: 'Presets', icon: 'bookmark' },
  { route: 'recordings', label: 'Recordings', icon: 'levels' },
  { route: 'settings', label: 'Settings', icon: 'sliders' },
];

function TabBar({ current, onSelect }: TabBarProps) {
  const { listen, notices } = useApp();

  // Listen mustn't play on where there is no button to stop it.
  useEffect(() => {
    if (!TABS.find(({ route }) => route === current)?.edits) listen.stop();
  }, [current, listen]);

  // “Saved” would lie over the very row that it speaks of, at the top of its list.
  useEffect(() => notices.dropConfirmation(), [current, notices]);

  return <TabStrip tabs={TABS} current={current} onSelect={onSelect} />;
}

export function TabsLayout() {
  return (
    <PaneTabs bar={TabBar}>
      {TABS.map(({ route }) => (
        <PaneTabs.Screen key={route} name={route} />
      ))}
    </PaneTabs>
  );
}
