import { StyleSheet, View } from 'react-native';

import { clamp, tidy } from '@/src/patch/curve';
import { PARAMS, type ParamId } from '@/src/patch/parameters';
import type { Direction } from '@/src/patch/sound';
import { useColors } from '@/src/theme/theme';

import { useApp, useLive, useSlice } from '../appState';
import { Bar } from './Bar';
import { Marker } from './Marker';
import { thumbPosition } from './Track';
import { TRACK_CENTRE } from './trackMetrics';

// The upper knobs' lines run above the track, and the lower ones' below it.
const LANES: Record<Direction, number> = { left: -15, right: -9, back: 9, forward: 15 };

/** From the thumb to where full tilt takes it. An arrowhead marks a line that runs out of range. */
export function ReachLine({ id, direction }: { id: ParamId; direction: Direction }) {
  const color = useColors()[direction];
  const { store } = useApp().sound;
  const reach = {
    subscribe: store.subscribe,
    getState() {
      const { value, [direction]: amount } = store.getState().sound.params[id];
      return { value, wanted: tidy(value + amount) };
    },
  };
  const from = useLive(reach, ({ value }) => thumbPosition(PARAMS[id], value));
  const to = useLive(reach, ({ wanted }) => thumbPosition(PARAMS[id], clamp(wanted, 0, 1)));
  const lowers = useSlice(reach, ({ value, wanted }) => wanted < value);
  const clips = useSlice(reach, ({ wanted }) => wanted < 0 || wanted > 1);
  const lane = [styles.lane, { top: TRACK_CENTRE + LANES[direction] - 1 }];

  return (
    <>
      <Bar from={from} to={to} style={[lane, { backgroundColor: color }]} />
      <Marker position={to}>
        <View
          testID={`reach-${id}-${direction}`}
          style={[lane, styles.tip, lowers && styles.mirrored]}>
          <View
            testID={clips ? 'arrowhead' : undefined}
            style={[clips ? styles.arrowhead : styles.dot, { borderColor: color }]}
          />
        </View>
      </Marker>
    </>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', width: '100%', height: 2 },
  // Centred on the line's end, so that mirroring it leaves it there.
  tip: { width: 2, right: -1 },
  mirrored: { transform: [{ scaleX: -1 }] },
  dot: { position: 'absolute', top: -2, right: -2, borderWidth: 3, borderRadius: 3 },
  arrowhead: {
    position: 'absolute',
    top: -3,
    right: 0,
    width: 8,
    height: 8,
    borderTopWidth: 2,
    borderRightWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
});
