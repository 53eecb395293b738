import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/src/theme/theme';

import { useSlice, type Source } from '../appState';
import { MOVING_PACE } from '../pace';

type Props = { source: Source<number>; color: string; width: number };

const SIZE = 42;
const ARC_RADIUS = 18.5;
const FULL_TURN_RADIANS = (135 * Math.PI) / 180;

function point(amount: number, radius: number): string {
  const angle = amount * FULL_TURN_RADIANS;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function arc(from: number, to: number): string {
  const flags = `${Number(to - from > 1)} ${Number(to > from)}`;
  return `M${point(from, ARC_RADIUS)}A${ARC_RADIUS} ${ARC_RADIUS} 0 ${flags} ${point(to, ARC_RADIUS)}`;
}

/** An amount, −1 to 1, as an arc from the top centre. It stands in the middle of `width`. */
export function Dial({ source, color, width }: Props) {
  const amount = useSlice(source, (value) => value, MOVING_PACE);
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={width}
      height={SIZE}
      viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
      fill="none"
      strokeLinecap="round">
      <Path d={arc(-1, 1)} stroke={colors.track} strokeWidth={4} />
      {amount !== 0 && <Path d={arc(0, amount)} stroke={color} strokeWidth={4} />}
      <Circle r={12.5} fill={colors.inset} />
      <Path d={`M${point(amount, 4)}L${point(amount, 11)}`} stroke={colors.text} strokeWidth={2} />
    </Svg>
  );
}
