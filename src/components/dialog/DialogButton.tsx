import { StyleSheet } from 'react-native';

import { GAP, TOUCH } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { Label, type LabelLook } from '../Label';
import { Touchable, type TouchableProps } from '../Touchable';

type Props = Pick<TouchableProps, 'onPress' | 'disabled' | 'style'> & LabelLook & { label: string };

export function DialogButton({ label, onPress, disabled, style, ...look }: Props) {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={[useSheet(sheets).button, style]}>
      <Label {...look}>{label}</Label>
    </Touchable>
  );
}

const sheets = themed((colors) => ({
  button: {
    minHeight: TOUCH + 4,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GAP,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
}));
