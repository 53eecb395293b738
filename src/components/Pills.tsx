import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
// React Native's own would cancel the fingers on the keys when it scrolls on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { BUTTON_RADIUS, GAP, MARGIN, TOUCH } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { Label } from './Label';
import { ManyFingersContext, TAB_ROLE, Touchable } from './Touchable';

type Props = {
  name: string;
  /** `mark` puts a dot on a pill, and says what the dot means. */
  items: { label: string; mark?: string }[];
  selected: number | null;
  onSelect(index: number): void;
};

// The chosen pill comes to rest this far in, which brings its neighbours into view.
const LEAD_IN = 130;

type PillProps = Props['items'][number] &
  Pick<Props, 'onSelect'> & {
    index: number;
    chosen: boolean;
    onPlace(index: number, x: number): void;
  };

function Pill({ label, mark, index, chosen, onSelect, onPlace }: PillProps) {
  const styles = useSheet(sheets);
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={chosen}
      aria-label={mark ? `${label}, ${mark}` : label}
      onPress={() => onSelect(index)}
      onLayout={({ nativeEvent }) => onPlace(index, nativeEvent.layout.x)}
      style={styles.target}>
      <View style={[styles.pill, chosen && styles.chosen]}>
        <Label size="button" weight="medium" color={chosen ? 'onFill' : 'text'} style={styles.word}>
          {label}
        </Label>
        {mark ? <View style={[styles.dot, chosen && styles.dotOnChosen]} /> : null}
      </View>
    </Touchable>
  );
}

export function Pills({ name, items, selected, onSelect }: Props) {
  const styles = useSheet(sheets);
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef<number[]>([]);
  const onPlace = useCallback((index: number, x: number) => void (offsets.current[index] = x), []);
  const animated = !useReducedMotion();

  useEffect(() => {
    const x = Math.max(0, (offsets.current[selected ?? 0] ?? 0) - LEAD_IN);
    scroller.current?.scrollTo({ x, animated });
  }, [selected, animated]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}>
      <View role="tablist" aria-label={name} style={styles.row}>
        <ManyFingersContext value>
          {items.map(({ label, mark }, index) => (
            <Pill
              key={label}
              {...{ label, mark, index, onSelect, onPlace }}
              chosen={index === selected}
            />
          ))}
        </ManyFingersContext>
      </View>
    </ScrollView>
  );
}

const sheets = themed((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginBottom: 6 },
  row: { flexDirection: 'row', gap: GAP - 2, paddingHorizontal: MARGIN },
  target: { minHeight: TOUCH, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: BUTTON_RADIUS,
    backgroundColor: colors.card,
  },
  word: { fontSize: 14 },
  chosen: { backgroundColor: colors.accentFill },
  dot: {
    position: 'absolute',
    top: 4,
    right: 4,
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
  dotOnChosen: { backgroundColor: colors.onFill },
}));
