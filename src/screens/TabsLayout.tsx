import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';

import { useApp } from '@/src/components/appState';
import { Screen } from '@/src/components/shell/Screen';
import { TabStrip, type Tab } from '@/src/components/shell/TabStrip';
import { useColors } from '@/src/theme/theme';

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

function TabBar({ state, navigation }: BottomTabBarProps) {
  const { listen, notices } = useApp();
  const current = state.routes[state.index].name;

  // Listen mustn't play on where there is no button to stop it.
  useEffect(() => {
    if (!TABS.find(({ route }) => route === current)?.edits) listen.stop();
  }, [current, listen]);

  // “Saved” would lie over the very row that it speaks of, at the top of its list.
  useEffect(() => notices.dropConfirmation(), [current, notices]);

  return <TabStrip tabs={TABS} current={current} onSelect={navigation.navigate} />;
}

export function TabsLayout() {
  const backgroundColor = useColors().ground;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Screen>{children}</Screen>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}>
      {TABS.map(({ route, label }) => (
        // Built at launch: building one later would hold up the tilt in the middle of playing.
        <Tabs.Screen key={route} name={route} options={{ title: label, lazy: false }} />
      ))}
    </Tabs>
  );
}
