import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PARAMS, type ParamId } from '@/src/patch/parameters';
import { themed, useSheet } from '@/src/theme/theme';

import { useApp, useLive } from '../appState';
import { disc, Marker } from './Marker';
import { thumbPosition } from './Track';
import { THUMB } from './trackMetrics';

const RESTING_OPACITY = 0.22;

/** 1 while tilt holds a parameter away from its thumb, and 0 otherwise. */
export function useTilted(id: ParamId) {
  const { live, sound } = useApp();
  return useLive(live, (positions) => {
    const { value } = sound.store.getState().sound.params[id];
    return Number(positions[id] !== thumbPosition(PARAMS[id], value));
  });
}

export function LiveRing({ id }: { id: ParamId }) {
  const styles = useSheet(sheets);
  const position = useLive(useApp().live, (positions) => positions[id]);
  const tilted = useTilted(id);
  const strength = useAnimatedStyle(() => ({ opacity: tilted.get() ? 1 : RESTING_OPACITY }));
  return (
    <Marker position={position}>
      <Animated.View testID="ring" aria-hidden style={[styles.ring, strength]} />
    </Marker>
  );
}

const sheets = themed((colors) => ({
  ring: { ...disc(THUMB + 10), borderWidth: 2.5, borderColor: colors.text },
}));
