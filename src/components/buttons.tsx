import { MARGIN, TOUCH } from '@/src/theme/metrics';
import type { ColorName } from '@/src/theme/palettes';
import { themed, useSheet } from '@/src/theme/theme';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { label: string };

export function RoundButton(props: Props & { icon: IconName; color?: ColorName }) {
  const { label, icon, color = 'accent', style, ...touchable } = props;
  const styles = useSheet(sheets);
  return (
    <Touchable {...touchable} aria-label={label} style={[styles.target, styles.round, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

export function CapsuleButton({
  label,
  filled,
  style,
  ...touchable
}: Props & { filled?: boolean }) {
  const styles = useSheet(sheets);
  return (
    <Touchable
      {...touchable}
      style={[styles.target, styles.round, styles.capsule, filled && styles.filled, style]}>
      <Label size="button" weight="medium" color={filled ? 'onFill' : 'accent'}>
        {label}
      </Label>
    </Touchable>
  );
}

export function TextButton({ label, style, ...touchable }: Props) {
  const styles = useSheet(sheets);
  return (
    <Touchable {...touchable} style={[styles.target, style]}>
      <Label size="button" weight="medium" color="accent">
        {label}
      </Label>
    </Touchable>
  );
}

const sheets = themed((colors) => ({
  target: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: TOUCH, backgroundColor: colors.card },
  capsule: { paddingHorizontal: MARGIN - 2 },
  filled: { backgroundColor: colors.accentFill },
}));
