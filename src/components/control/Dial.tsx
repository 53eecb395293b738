import { StyleSheet } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/src/theme/theme';

import { useLive, type Source } from '../appState';
import { AnimatedPath } from './AnimatedPath';

type Props = { source: Source<number>; color: string; width: number };

const SIZE = 42;
const ARC_RADIUS = 18.5;
const FULL_TURN_RADIANS = (135 * Math.PI) / 180;

function point(amount: number, radius: number): string {
  'worklet';
  const angle = amount * FULL_TURN_RADIANS;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function arc(from: number, to: number): string {
  'worklet';
  const flags = `${Number(to - from > 1)} ${Number(to > from)}`;
  return `M${point(from, ARC_RADIUS)}A${ARC_RADIUS} ${ARC_RADIUS} 0 ${flags} ${point(to, ARC_RADIUS)}`;
}

/** An amount, −1 to 1, as an arc from the top centre. It lies at the left of its parent. */
export function Dial({ source, color, width }: Props) {
  const amount = useLive(source, (value) => value);
  // At 0 the arc is clear but not empty, as iOS takes a shape's frame from its path.
  const swept = useAnimatedProps(() => ({
    d: arc(0, amount.get() || 1),
    strokeOpacity: amount.get() === 0 ? 0 : 1,
  }));
  const pointer = useAnimatedProps(() => ({
    d: `M${point(amount.get(), 4)}L${point(amount.get(), 11)}`,
  }));
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={width}
      height={SIZE}
      viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
      fill="none"
      strokeLinecap="round"
      style={styles.dial}>
      <Path d={arc(-1, 1)} stroke={colors.track} strokeWidth={4} />
      <AnimatedPath testID="arc" animatedProps={swept} stroke={color} strokeWidth={4} />
      <Circle r={12.5} fill={colors.inset} />
      <AnimatedPath testID="pointer" animatedProps={pointer} stroke={colors.text} strokeWidth={2} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // Were it in the flow, a browser would lay the screen out again for each new arc.
  dial: { position: 'absolute', left: 0, top: '50%', marginTop: -SIZE / 2 },
});
