import { View } from 'react-native';

import { BUTTON_RADIUS, MARGIN, TOUCH } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';
import type { TextSize } from '@/src/theme/typography';

import { Label } from './Label';
import { Touchable } from './Touchable';

type Props<T> = {
  label: string;
  options: readonly T[];
  chosen: T;
  onChoose(option: T): void;
  columns: number;
  nameOf?(option: T): string;
  textSize?: TextSize;
};

const HALF_GAP = 2;

export function ChoiceGrid<T>(props: Props<T>) {
  const { label, options, chosen, onChoose, columns, nameOf, textSize = 'button' } = props;
  const styles = useSheet(sheets);
  return (
    <View style={styles.block}>
      <Label style={styles.label}>{label}</Label>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={option === chosen}
            onPress={() => onChoose(option)}
            style={[styles.target, { width: `${100 / columns - 0.01}%` }]}>
            <View style={[styles.option, option === chosen && styles.chosen]}>
              <Label
                size={textSize}
                weight="medium"
                color={option === chosen ? 'onFill' : 'text'}
                style={styles.name}>
                {nameOf?.(option) ?? String(option)}
              </Label>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const sheets = themed((colors) => ({
  block: { paddingHorizontal: MARGIN - 3 * HALF_GAP, paddingTop: 12, paddingBottom: 10, gap: 8 },
  label: { paddingHorizontal: 3 * HALF_GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { minHeight: TOUCH, padding: HALF_GAP },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: BUTTON_RADIUS,
    backgroundColor: colors.inset,
  },
  chosen: { backgroundColor: colors.accentFill },
  name: { textAlign: 'center' },
}));
