import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PARAMS, type ParamId } from '@/src/patch/parameters';
import { formatPosition } from '@/src/patch/valueText';

import { useApp, useSlice } from '../appState';
import { Label, type LabelLook } from '../Label';
import { LiveLabel } from '../LiveLabel';
import { READING_PACE } from '../pace';
import { useTilted } from './LiveRing';

const SAMPLES = 40;

function textAt(id: ParamId, position: number): string {
  return formatPosition(PARAMS[id], position);
}

function roughWidth(text: string): number {
  return text.replace(/m/g, 'mm').replace(/[.I]/g, '').length + text.length;
}

function widestText(id: ParamId): string {
  return Array.from({ length: SAMPLES + 1 }, (_, sample) => textAt(id, sample / SAMPLES)).reduce(
    (widest, text) => (roughWidth(text) >= roughWidth(widest) ? text : widest),
  );
}

function SetValue({ id, after = '', ...look }: LabelLook & { id: ParamId; after?: string }) {
  const text = useSlice(
    useApp().sound.store,
    ({ sound }) => textAt(id, sound.params[id].value),
    READING_PACE,
  );
  return (
    <Label {...look} size="control" figures>
      {text + after}
    </Label>
  );
}

/** "434 Hz" at rest and "434 Hz → 1.8 kHz" under tilt. Both are laid out, and one is shown. */
export function LiveReadout({ id }: { id: ParamId }) {
  const { live } = useApp();
  const tilted = useTilted(id);
  const underTilt = useAnimatedStyle(() => ({ opacity: tilted.get() }));
  const atRest = useAnimatedStyle(() => ({ opacity: 1 - tilted.get() }));

  return (
    <View>
      <Animated.View testID={`readout-${id}`} style={[styles.pair, underTilt]}>
        <SetValue id={id} color="detail" after=" → " />
        <LiveLabel
          key={id}
          size="control"
          weight="semibold"
          source={live}
          text={(positions) => textAt(id, positions[id])}
          widest={widestText(id)}
        />
      </Animated.View>
      <Animated.View style={[styles.alone, atRest]}>
        <SetValue id={id} weight="semibold" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  alone: { position: 'absolute', right: 0 },
});
