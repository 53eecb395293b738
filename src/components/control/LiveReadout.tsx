import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toReal } from '@/src/patch/curve';
import { PARAMS, type ParamId } from '@/src/patch/parameters';
import { formatValue } from '@/src/patch/valueText';

import { useApp, useSlice } from '../appState';
import { Label } from '../Label';
import { LiveLabel } from '../LiveLabel';
import { useTilted } from './LiveRing';

const SAMPLES = 40;

function textAt(id: ParamId, position: number): string {
  return formatValue(PARAMS[id], toReal(PARAMS[id], position));
}

function roughWidth(text: string): number {
  return text.replace(/m/g, 'mm').replace(/[.I]/g, '').length + text.length;
}

function widestText(id: ParamId): string {
  return Array.from({ length: SAMPLES + 1 }, (_, sample) => textAt(id, sample / SAMPLES)).reduce(
    (widest, text) => (roughWidth(text) >= roughWidth(widest) ? text : widest),
  );
}

/** "434 Hz" at rest and "434 Hz → 1.8 kHz" under tilt. Both are laid out, and one is shown. */
export function LiveReadout({ id }: { id: ParamId }) {
  const { live, sound } = useApp();
  const value = useSlice(sound.store, (state) => textAt(id, state.sound.params[id].value));
  const tilted = useTilted(id);
  const underTilt = useAnimatedStyle(() => ({ opacity: tilted.get() }));
  const atRest = useAnimatedStyle(() => ({ opacity: 1 - tilted.get() }));

  return (
    <View>
      <Animated.View testID={`readout-${id}`} style={[styles.pair, underTilt]}>
        <Label color="detail" figures>{`${value} → `}</Label>
        <LiveLabel
          key={id}
          weight="semibold"
          source={live}
          text={(positions) => textAt(id, positions[id])}
          widest={widestText(id)}
        />
      </Animated.View>
      <Animated.View style={[styles.alone, atRest]}>
        <Label weight="semibold" figures>
          {value}
        </Label>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  alone: { position: 'absolute', right: 0 },
});
