import { StyleSheet, View } from 'react-native';

import { useApp, useSlice } from '@/src/components/appState';
import { TextButton } from '@/src/components/buttons';
import { KEY_COUNT } from '@/src/components/keyboard/keyboardLayout';
import { Stepper } from '@/src/components/Stepper';
import { noteName, OCTAVE } from '@/src/patch/music';
import { LOWEST_KEY } from '@/src/state/keys';
import { MARGIN } from '@/src/theme/metrics';

export function OctaveRow() {
  const { keys } = useApp();
  const lowestKey = useSlice(keys.store, (state) => state.lowestKey);
  const holding = useSlice(keys.store, (state) => state.holds.length > 0);
  return (
    <View style={styles.row}>
      <Stepper
        onGround
        name="Octave"
        value={lowestKey}
        limits={LOWEST_KEY}
        by={OCTAVE}
        text={`${noteName(lowestKey)} – ${noteName(lowestKey + KEY_COUNT - 1)}`}
        onChange={keys.setLowestKey}
      />
      <TextButton label="Release all" disabled={!holding} onPress={keys.releaseAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: MARGIN },
});
