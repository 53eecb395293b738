import { StyleSheet, View } from 'react-native';

import { useApp, useSlice } from '@/src/components/appState';
import { CapsuleButton } from '@/src/components/buttons';
import { Card } from '@/src/components/Card';
import { Label } from '@/src/components/Label';
import { ActionRow } from '@/src/components/rows';
import { isEdited } from '@/src/state/workingSound';
import { GAP, MARGIN } from '@/src/theme/metrics';

export function CurrentSound() {
  const { sound, presets } = useApp();
  const name = useSlice(sound.store, (state) => state.origin.name);
  const edited = useSlice(sound.store, isEdited);
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <Label size="detail" color="detail">
            {edited ? 'Current sound · Edited' : 'Current sound'}
          </Label>
          <Label weight="semibold">{name}</Label>
        </View>
        <CapsuleButton filled label="Save" onPress={presets.save} />
      </View>
      <ActionRow label="Save as…" onPress={presets.saveAs} />
      <ActionRow label="New from default" onPress={() => sound.loadStarter(0)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 2 },
});
