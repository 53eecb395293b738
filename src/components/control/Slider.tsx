import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { toPosition, toReal } from '@/src/patch/curve';
import type { Range } from '@/src/patch/parameters';
import { formatValue, spoken } from '@/src/patch/valueText';
import { GAP, MARGIN, TOUCH } from '@/src/theme/metrics';

import { useApp, useSlice } from '../appState';
import { Label } from '../Label';
import { adjustable, askValue } from './adjustable';
import { setAtOnce, type Binding } from './binding';
import { nudge } from './drags';
import { sliderGesture } from './gestures';
import { Track } from './Track';

type Props = {
  label: string;
  /** For a screen reader and the typing dialog, where the label alone wouldn't be enough. */
  name?: string;
  range: Range;
  /** Of positions, 0–1. It must keep its identity through a drag. */
  binding: Binding;
  reset(): void;
  /** In place of the plain number. */
  readout?: ReactNode;
  /** Drawn on the track, under the thumb. */
  children?: ReactNode;
};

/** The part that changes with the value, kept apart so that a drag doesn't rebuild its own gesture. */
function SliderFace(props: Props & { name: string; type(): void }) {
  const { label, name, range, binding, reset, type, readout, children } = props;
  const position = useSlice(binding, (value) => value);
  const text = formatValue(range, toReal(range, position));
  const step = (way: 1 | -1) => setAtOnce(binding, nudge(range, position, way));

  return (
    <View {...adjustable({ name, share: position, speech: spoken(text), step, reset, type })}>
      <View style={styles.heading}>
        <Label weight="medium">{label}</Label>
        <View style={styles.number}>
          {readout ?? (
            <Label weight="semibold" figures>
              {text}
            </Label>
          )}
        </View>
      </View>
      <Track binding={binding} range={range}>
        {children}
      </Track>
    </View>
  );
}

export function Slider(props: Props) {
  const { range, binding, reset } = props;
  const name = props.name ?? props.label;
  const { dialogs, system } = useApp();

  const { gesture, measure, type } = useMemo(() => {
    async function type() {
      const real = await askValue(dialogs, name, range, toReal(range, binding.getState()));
      if (real === null) return;
      setAtOnce(binding, toPosition(range, range.stepped ? Math.round(real) : real));
    }
    return { type, ...sliderGesture(binding, range, { tick: system.hapticTick, reset, type }) };
  }, [binding, dialogs, name, range, reset, system]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}>
        <SliderFace {...props} name={name} type={type} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: GAP,
    paddingHorizontal: MARGIN,
    paddingTop: 2,
  },
  number: { flexGrow: 1, alignItems: 'flex-end' },
});
