import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { toPosition } from '@/src/patch/curve';
import type { Range } from '@/src/patch/parameters';
import { themed, useSheet } from '@/src/theme/theme';

import { useLive } from '../appState';
import { Bar } from './Bar';
import type { Binding } from './binding';
import { snap } from './drags';
import { disc, Marker } from './Marker';
import { THUMB, TRACK_CENTRE, TRACK_INSET, TRACK_ZONE } from './trackMetrics';

type Props = { binding: Binding; range: Range; children?: ReactNode };

const RAIL = 8;

export function thumbPosition(range: Range, value: number): number {
  return range.stepped ? snap(range, value) : value;
}

export function Track({ binding, range, children }: Props) {
  const styles = useSheet(sheets);
  const position = useLive(binding, (value) => thumbPosition(range, value));
  // A range that runs both ways fills from its zero.
  const zero = toPosition(range, 0);
  const origin = useDerivedValue(() => zero);

  return (
    <View style={styles.zone}>
      <View style={styles.rail}>
        <Bar from={origin} to={position} style={styles.fill} />
      </View>
      {children}
      <Marker position={position}>
        <View style={styles.thumb} />
      </Marker>
    </View>
  );
}

const sheets = themed((colors) => ({
  zone: { height: TRACK_ZONE, marginHorizontal: TRACK_INSET, pointerEvents: 'none' },
  rail: {
    height: RAIL,
    marginTop: TRACK_CENTRE - RAIL / 2,
    borderRadius: RAIL / 2,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: { flex: 1, backgroundColor: colors.accentFill },
  thumb: {
    ...disc(THUMB),
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)',
  },
}));
