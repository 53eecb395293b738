import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

type Props = Pick<ViewProps, 'style'> & { from: SharedValue<number>; to: SharedValue<number> };

/** Spans two places on the track. It is as wide as the track and then scaled, which needs no layout. */
export function Bar({ from, to, style }: Props) {
  const spanning = useAnimatedStyle(() => ({
    transform: [
      { translateX: `${(from.get() + to.get() - 1) * 50}%` },
      { scaleX: Math.abs(to.get() - from.get()) },
    ],
  }));
  return <Animated.View style={[style, spanning]} />;
}
