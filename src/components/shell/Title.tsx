import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { clamp } from '@/src/patch/curve';
import { GAP } from '@/src/theme/metrics';
import { SIZES } from '@/src/theme/typography';

import { Label } from '../Label';

const LARGEST = SIZES.title.fontSize;
const SMALLEST_ON_ONE_LINE = 16;
const SMALLEST = 11;
// Two lines hold less than twice one, as words don't end where lines do.
const TWO_LINES = 1.7;

function useWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => setWidth(layout.width);
  return [width, onLayout] as const;
}

function fittingSize(room: number, needed: number): number {
  const size = needed > 0 ? Math.floor((LARGEST * (room - 2)) / needed) : LARGEST;
  if (size >= SMALLEST_ON_ONE_LINE) return Math.min(size, LARGEST);
  return clamp(Math.floor(size * TWO_LINES), SMALLEST, SMALLEST_ON_ONE_LINE);
}

/** Shrinks, and then wraps, to fit beside the header's buttons. `children` follow the text. */
export function Title({ text, children }: { text: string; children?: ReactNode }) {
  const [room, measureRoom] = useWidth();
  const [needed, measureNeeded] = useWidth();
  const [taken, measureTaken] = useWidth();

  return (
    <View onLayout={measureRoom} style={styles.room}>
      <View aria-hidden style={styles.ruler}>
        <Label size="title" weight="bold" onLayout={measureNeeded}>
          {text}
        </Label>
      </View>
      <Label
        role="heading"
        size="title"
        weight="bold"
        numberOfLines={4}
        style={[styles.title, { fontSize: fittingSize(room - taken, needed) }]}>
        {text}
      </Label>
      <View onLayout={measureTaken} style={styles.after}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  ruler: {
    position: 'absolute',
    right: 0,
    width: 2000,
    alignItems: 'flex-end',
    opacity: 0,
    pointerEvents: 'none',
  },
  title: { flexShrink: 1 },
  after: { minHeight: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: GAP - 2 },
});
