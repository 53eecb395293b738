import { StyleSheet, View } from 'react-native';

import { MARGIN } from '@/src/theme/metrics';

import { CapsuleButton } from './buttons';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';

type Props = { icon: IconName; text: string; action?: { label: string; onPress(): void } };

/** Stands where content would be, and says what to do next. */
export function Message({ icon, text, action }: Props) {
  return (
    <View style={styles.centre}>
      <Icon name={icon} color="detail" size={48} />
      <Label color="detail" style={styles.text}>
        {text}
      </Label>
      {action && <CapsuleButton filled {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: MARGIN,
    padding: 2 * MARGIN,
  },
  text: { textAlign: 'center' },
});
