import { View } from 'react-native';

import { BUTTON_RADIUS } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { RoundButton } from './buttons';
import { Label } from './Label';

type Props = {
  name: string;
  value: number;
  limits: { min: number; max: number };
  onChange(value: number): void;
  by?: number;
  text?: string;
  onGround?: boolean;
};

export function Stepper({ name, value, limits, onChange, by = 1, text, onGround }: Props) {
  const styles = useSheet(sheets);
  const button = (way: 'down' | 'up', next: number) => (
    <RoundButton
      label={`${name} ${way}`}
      icon={way === 'up' ? 'plus' : 'minus'}
      color="text"
      disabled={next < limits.min || next > limits.max}
      onPress={() => onChange(next)}
      style={[styles.button, !onGround && styles.inCard]}
    />
  );
  return (
    <View style={styles.stepper}>
      {button('down', value - by)}
      <Label size="button" weight="medium" figures aria-live="polite" style={styles.value}>
        {text ?? value}
      </Label>
      {button('up', value + by)}
    </View>
  );
}

const sheets = themed((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: { borderRadius: BUTTON_RADIUS },
  inCard: { backgroundColor: colors.inset },
  value: { minWidth: 48, paddingHorizontal: 10, textAlign: 'center' },
}));
