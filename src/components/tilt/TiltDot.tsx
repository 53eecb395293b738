import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { DIRECTIONS, type Direction } from '@/src/patch/sound';
import { useColors } from '@/src/theme/theme';

import { useApp, useLive } from '../appState';

type Props = { size: number; detailed?: boolean };

const TURNS: Record<Direction, string> = {
  right: '0deg',
  back: '90deg',
  left: '180deg',
  forward: '270deg',
};

function Spoke({ direction, length }: { direction: Direction; length: number }) {
  const backgroundColor = useColors()[direction];
  const lean = useLive(useApp().motion, (readings) => readings[direction]);
  const rotate = TURNS[direction];
  const reaching = useAnimatedStyle(() => ({
    transform: [{ rotate }, { translateX: (lean.get() * length) / 2 }, { scaleX: lean.get() }],
  }));
  return <Animated.View style={[styles.spoke, { width: length, backgroundColor }, reaching]} />;
}

/** The marble on the glass. */
export function TiltDot({ size, detailed }: Props) {
  const colors = useColors();
  const { motion } = useApp();
  const x = useLive(motion, ({ left, right }) => right - left);
  const y = useLive(motion, ({ back, forward }) => back - forward);
  const dot = detailed ? 16 : 9;
  const reach = (size - dot) / 2;
  const radius = size / 2;
  const rolled = useAnimatedStyle(() => {
    const scale = reach / Math.max(1, Math.hypot(x.get(), y.get()));
    return { transform: [{ translateX: x.get() * scale }, { translateY: y.get() * scale }] };
  });
  const halo = detailed && { boxShadow: `0 0 0 5px ${colors.accent}55` };

  return (
    <View aria-hidden style={[styles.field, { width: size, height: size }]}>
      <Svg width={size} height={size} fill="none" stroke={colors.hairline}>
        <Path d={`M0 ${radius}H${size}M${radius} 0V${size}`} />
        {detailed && <Circle cx={radius} cy={radius} r={radius - 0.5} />}
        {detailed && <Circle cx={radius} cy={radius} r={radius / 2} strokeDasharray="2 4" />}
      </Svg>
      {detailed &&
        DIRECTIONS.map((direction) => (
          <Spoke key={direction} direction={direction} length={reach} />
        ))}
      <Animated.View
        testID="tilt-dot"
        style={[
          styles.dot,
          { width: dot, height: dot, backgroundColor: colors.text },
          halo,
          rolled,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', justifyContent: 'center' },
  spoke: { position: 'absolute', height: 4, borderRadius: 2 },
  dot: { position: 'absolute', borderRadius: 8 },
});
