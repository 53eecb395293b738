import { useCallback, useLayoutEffect, useRef } from 'react';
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

type ChoiceProps<T> = Pick<Props<T>, 'onChoose' | 'columns' | 'textSize'> & {
  option: T;
  name: string;
  chosen: boolean;
};

function Choice<T>({ option, name, chosen, onChoose, columns, textSize }: ChoiceProps<T>) {
  const styles = useSheet(sheets);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={() => onChoose(option)}
      style={[styles.target, { width: `${100 / columns - 0.01}%` }]}>
      <View style={[styles.option, chosen && styles.chosen]}>
        <Label
          size={textSize}
          weight="medium"
          color={chosen ? 'onFill' : 'text'}
          style={styles.name}>
          {name}
        </Label>
      </View>
    </Touchable>
  );
}

export function ChoiceGrid<T>(props: Props<T>) {
  const { label, options, chosen, onChoose, columns, nameOf, textSize = 'button' } = props;
  const styles = useSheet(sheets);
  // One function for good, so that a new `onChoose` doesn't draw every choice again.
  const latest = useRef(onChoose);
  useLayoutEffect(() => void (latest.current = onChoose));
  const choose = useCallback((option: T) => latest.current(option), []);

  return (
    <View style={styles.block}>
      <Label style={styles.label}>{label}</Label>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option, index) => (
          <Choice
            key={index}
            {...{ option, columns, textSize }}
            name={nameOf?.(option) ?? String(option)}
            chosen={option === chosen}
            onChoose={choose}
          />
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
