import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { clamp } from '@/src/patch/curve';
import { partField } from '@/src/patch/fields';
import { AMOUNT_RANGE, PARAMS, type ParamId } from '@/src/patch/parameters';
import type { Direction } from '@/src/patch/sound';
import { formatPosition, formatValue, spoken } from '@/src/patch/valueText';
import { BUTTON_RADIUS } from '@/src/theme/metrics';
import { useColors } from '@/src/theme/theme';

import { useApp, useLive, useSlice } from '../appState';
import { Label } from '../Label';
import { READING_PACE } from '../pace';
import { DIRECTION_SIGNS } from '../tilt/directionSigns';
import { adjustable, askValue } from './adjustable';
import { bindField, setAtOnce } from './binding';
import { Dial } from './Dial';
import { nudgeAmount, roundAmount } from './drags';
import { knobGestures, useGestures } from './gestures';

type Props = { id: ParamId; direction: Direction };

const CELL = 52;
const FULL_GLOW = 0.16;

function Glow({ direction }: { direction: Direction }) {
  const backgroundColor = useColors()[direction];
  const lean = useLive(useApp().motion, (readings) => readings[direction]);
  const strength = useAnimatedStyle(() => ({ opacity: Math.sqrt(lean.get()) * FULL_GLOW }));
  return (
    <Animated.View
      testID={`glow-${direction}`}
      style={[styles.glow, { backgroundColor }, strength]}
    />
  );
}

function useKnobControl({ id, direction }: Props) {
  const { sound, dialogs, system } = useApp();
  const binding = bindField(sound, partField(id, direction));
  const name = `${PARAMS[id].name}, ${direction} tilt`;
  return {
    name,
    binding,
    tick: system.hapticTick,
    step: (way: 1 | -1) => setAtOnce(binding, nudgeAmount(binding.getState(), way)),
    reset: () => setAtOnce(binding, 0),
    async type() {
      const amount = await askValue(dialogs, name, AMOUNT_RANGE, binding.getState());
      if (amount !== null) setAtOnce(binding, roundAmount(amount));
    },
  };
}

/** Two clear views over the drawing, so that redrawing it leaves the gestures alone. */
function TouchZones({ dial, words }: ReturnType<typeof knobGestures>) {
  return (
    <>
      <GestureDetector gesture={dial}>
        <View testID="dial" style={[styles.zone, styles.dialZone]} />
      </GestureDetector>
      <GestureDetector gesture={words} touchAction="pan-y">
        <View style={[styles.zone, styles.wordsZone]} />
      </GestureDetector>
    </>
  );
}

export function AmountKnob({ id, direction }: Props) {
  const colors = useColors();
  const { store } = useApp().sound;
  const control = useKnobControl({ id, direction });
  const gestures = useGestures(knobGestures, control);
  const amount = useSlice(store, ({ sound }) => sound.params[id][direction], READING_PACE);
  const reach = useSlice(
    store,
    ({ sound }) => {
      const setting = sound.params[id];
      const position = clamp(setting.value + setting[direction], 0, 1);
      return setting[direction] === 0 ? null : formatPosition(PARAMS[id], position);
    },
    READING_PACE,
  );
  const number = formatValue(AMOUNT_RANGE, amount);
  const speech = reach ? `${number}, reaches ${spoken(reach)}` : 'Not linked';

  return (
    <View {...adjustable({ ...control, share: amount, signed: true, speech })} style={styles.cell}>
      {reach !== null && <Glow direction={direction} />}
      <Dial source={control.binding} color={colors[direction]} width={CELL} />
      <View style={styles.words}>
        <Label size="small" weight="semibold" color={reach ? direction : 'detail'}>
          {DIRECTION_SIGNS[direction]}
        </Label>
        <Label size="small" color="detail" figures>
          {reach ? `${number} · ${reach}` : number}
        </Label>
      </View>
      <TouchZones {...gestures} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '50%', minHeight: CELL, flexDirection: 'row', alignItems: 'center' },
  glow: { position: 'absolute', inset: 1, borderRadius: BUTTON_RADIUS },
  words: { flex: 1, gap: 2, paddingLeft: CELL + 2 },
  zone: { position: 'absolute', top: 0, bottom: 0 },
  dialZone: { left: 0, width: CELL },
  wordsZone: { left: CELL, right: 0 },
});
