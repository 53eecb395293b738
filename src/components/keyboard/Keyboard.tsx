import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useApp, useSlice } from '../appState';
import { keyboardGesture } from './keyboardGesture';
import { layOutKeyboard, type Pad } from './keyboardLayout';
import { HoldPad, KeyPad } from './pads';

export function Keyboard() {
  const { keys } = useApp();
  const lowestKey = useSlice(keys.store, (state) => state.lowestKey);
  const [pads, setPads] = useState<Pad[]>([]);
  const { gesture, setLayout } = useMemo(() => keyboardGesture(keys), [keys]);

  // A hidden keyboard may never hear of a finger lifting.
  useFocusEffect(useCallback(() => keys.liftAll, [keys]));

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const next = layOutKeyboard(layout.width, layout.height);
    setLayout(next);
    setPads(next);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View role="group" aria-label="Keyboard" onLayout={onLayout} style={styles.keyboard}>
        {pads.map((pad, index) => {
          const PadView = pad.kind === 'key' ? KeyPad : HoldPad;
          return <PadView key={index} pad={pad} note={lowestKey + pad.offset} />;
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ keyboard: { flex: 1 } });
