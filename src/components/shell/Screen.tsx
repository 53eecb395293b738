import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { WIDEST_CONTENT } from '@/src/theme/metrics';

import { ShownContext } from '../appState';

/** A tab's frame. What is inside it follows the app's state only while the tab is in front. */
export function Screen({ children }: { children: ReactNode }) {
  const [shown] = useState(() => createStore(() => false));
  useFocusEffect(
    useCallback(() => {
      shown.setState(true);
      return () => shown.setState(false);
    }, [shown]),
  );

  return (
    <ShownContext value={shown}>
      <View role="main" style={styles.screen}>
        {children}
      </View>
    </ShownContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: WIDEST_CONTENT, alignSelf: 'center' },
});
