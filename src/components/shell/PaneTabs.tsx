import { TabRouter, withLayoutContext } from 'expo-router';
import { createNavigatorFactory, useNavigationBuilder } from 'expo-router/react-navigation';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WIDEST_CONTENT } from '@/src/theme/metrics';

import { Pane } from '../Pane';

export type TabBarProps = { current: string; onSelect(route: string): void };

type Props = { bar: ComponentType<TabBarProps>; children: ReactNode };

function PaneNavigator({ bar: Bar, ...options }: Props) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    options,
  );
  return (
    <NavigationContent>
      <View role="main" style={styles.screens}>
        {state.routes.map(({ key }, index) => (
          <Pane key={key} shown={index === state.index} style={StyleSheet.absoluteFill}>
            {descriptors[key].render()}
          </Pane>
        ))}
      </View>
      <Bar current={state.routes[state.index].name} onSelect={navigation.navigate} />
    </NavigationContent>
  );
}

/**
 * The router's tabs, each in a Pane that is built at launch. Its stock tabs render the frames of
 * all eight three times over for one change, which holds up the tilt.
 */
export const PaneTabs = withLayoutContext(
  createNavigatorFactory(PaneNavigator)().Navigator as typeof PaneNavigator,
);

const styles = StyleSheet.create({
  screens: { flex: 1, width: '100%', maxWidth: WIDEST_CONTENT, alignSelf: 'center' },
});
