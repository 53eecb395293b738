import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/src/theme/palettes';
import { useColors } from '@/src/theme/theme';
import { LARGEST_SCALE, SIZES, WEIGHTS, type TextSize } from '@/src/theme/typography';

export type LabelLook = {
  size?: TextSize;
  weight?: keyof typeof WEIGHTS;
  color?: ColorName;
  /** Digits of one width, for a number that changes. */
  figures?: boolean;
};

export function useLabelProps({
  size = 'row',
  weight = 'regular',
  color = 'text',
  figures,
}: LabelLook) {
  const colors = useColors();
  return {
    maxFontSizeMultiplier: LARGEST_SCALE[size],
    style: [styles[size], styles[weight], figures && styles.figures, { color: colors[color] }],
  };
}

export function Label({ size, weight, color, figures, style, ...text }: LabelLook & TextProps) {
  const look = useLabelProps({ size, weight, color, figures });
  return <Text {...text} {...look} style={[look.style, style]} />;
}

const styles = StyleSheet.create({
  ...SIZES,
  ...WEIGHTS,
  figures: { fontVariant: ['tabular-nums'] },
});
