import { StyleSheet, View } from 'react-native';

import { clamp, tidy } from '@/src/patch/curve';
import { PARAMS, type ParamId } from '@/src/patch/parameters';
import { DIRECTIONS, type Direction } from '@/src/patch/sound';
import { useColors } from '@/src/theme/theme';

import { useApp, useSlice } from '../appState';
import { thumbPosition } from './Track';
import { TRACK_CENTRE } from './trackMetrics';

// The upper knobs' lines run above the track, and the lower ones' below it.
const LANES: Record<Direction, number> = { left: -15, right: -9, back: 9, forward: 15 };

/** From the thumb to where full tilt takes it. An arrowhead marks a line that runs out of range. */
export function ReachLines({ id }: { id: ParamId }) {
  const colors = useColors();
  const setting = useSlice(useApp().sound.store, (state) => state.sound.params[id]);
  const from = thumbPosition(PARAMS[id], setting.value);

  return DIRECTIONS.filter((direction) => setting[direction] !== 0).map((direction) => {
    const wanted = tidy(setting.value + setting[direction]);
    const clips = wanted < 0 || wanted > 1;
    const to = thumbPosition(PARAMS[id], clamp(wanted, 0, 1));
    const color = colors[direction];
    return (
      <View
        key={direction}
        testID={`reach-${id}-${direction}`}
        style={[
          styles.line,
          setting[direction] < 0 && styles.mirrored,
          {
            top: TRACK_CENTRE + LANES[direction] - 1,
            left: `${Math.min(from, to) * 100}%`,
            width: `${Math.abs(to - from) * 100}%`,
            backgroundColor: color,
          },
        ]}>
        <View
          testID={clips ? 'arrowhead' : undefined}
          style={[clips ? styles.arrowhead : styles.dot, { borderColor: color }]}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { position: 'absolute', height: 2 },
  mirrored: { transform: [{ scaleX: -1 }] },
  dot: { position: 'absolute', top: -2, right: -3, borderWidth: 3, borderRadius: 3 },
  arrowhead: {
    position: 'absolute',
    top: -3,
    right: -1,
    width: 8,
    height: 8,
    borderTopWidth: 2,
    borderRightWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
});
