import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GAP, MARGIN, TOUCH } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

export function Row({ label, children }: { label: string; children?: ReactNode }) {
  const styles = useSheet(sheets);
  return (
    <View style={styles.row}>
      <Label style={styles.label}>{label}</Label>
      {children}
    </View>
  );
}

export function ActionRow({ label, ...touchable }: TouchableProps & { label: string }) {
  return (
    <Touchable {...touchable} style={useSheet(sheets).row}>
      <Label color="accent">{label}</Label>
    </Touchable>
  );
}

type SwitchProps = { label: string; on: boolean; onChange(on: boolean): void };

/** The whole row is the switch, which makes it an easy target on a tilted phone. */
export function SwitchRow({ label, on, onChange }: SwitchProps) {
  const styles = useSheet(sheets);
  return (
    <Touchable role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      <Label style={styles.label}>{label}</Label>
      <View style={[styles.slot, on && styles.slotOn]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const sheets = themed((colors) => ({
  row: {
    minHeight: TOUCH + GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingVertical: GAP / 2,
  },
  label: { flex: 1 },
  slot: { width: 51, padding: 2, borderRadius: 16, backgroundColor: colors.hairline },
  slotOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  knob: { width: 27, height: 27, borderRadius: 14, backgroundColor: colors.thumb },
}));
