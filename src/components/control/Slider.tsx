import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toPosition, toReal } from '@/src/patch/curve';
import type { Range } from '@/src/patch/parameters';
import { formatPosition, spoken } from '@/src/patch/valueText';
import { GAP, MARGIN, TOUCH } from '@/src/theme/metrics';

import { useApp, useSlice } from '../appState';
import { Label } from '../Label';
import { READING_PACE } from '../pace';
import { adjustable, askValue } from './adjustable';
import { setAtOnce, type Binding } from './binding';
import { nudge } from './drags';
import { SliderTouchArea } from './SliderTouchArea';
import { Track } from './Track';

type Props = {
  label: string;
  /** For a screen reader and the typing dialog, where the label alone wouldn't be enough. */
  name?: string;
  range: Range;
  /** Of positions, 0–1. */
  binding: Binding;
  reset(): void;
  /** In place of the plain number. */
  readout?: ReactNode;
  /** Drawn on the track, under the thumb. */
  children?: ReactNode;
};

/** The part that changes with the value, kept apart so that a drag doesn't render the touch area. */
function SliderFace(props: Props & { name: string; type(): void }) {
  const { label, name, range, binding, reset, type, readout, children } = props;
  const position = useSlice(binding, (value) => value, READING_PACE);
  const text = formatPosition(range, position);
  const step = (way: 1 | -1) => setAtOnce(binding, nudge(range, binding.getState(), way));

  return (
    <View {...adjustable({ name, share: position, speech: spoken(text), step, reset, type })}>
      <View style={styles.heading}>
        <Label size="control" weight="medium" style={styles.name}>
          {label}
        </Label>
        <View style={styles.number}>
          {readout ?? (
            <Label size="control" weight="semibold" figures>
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
  const { dialogs } = useApp();

  const type = useCallback(async () => {
    const real = await askValue(dialogs, name, range, toReal(range, binding.getState()));
    if (real === null) return;
    setAtOnce(binding, toPosition(range, range.stepped ? Math.round(real) : real));
  }, [binding, dialogs, name, range]);

  return (
    <SliderTouchArea binding={binding} range={range} reset={reset} type={type}>
      <SliderFace {...props} name={name} type={type} />
    </SliderTouchArea>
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
  // Two lines fit, so a number that grows doesn't move the card under a finger.
  name: { flex: 1, minWidth: 64 },
  number: { marginLeft: 'auto' },
});
