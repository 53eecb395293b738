import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { TRACK_CENTRE } from './trackMetrics';

type Props = { position: SharedValue<number>; children: ReactNode };

/** A disc of this size, centred on its marker's place. */
export function disc(size: number) {
  return {
    position: 'absolute',
    top: TRACK_CENTRE - size / 2,
    right: -size / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
  } as const;
}

/** Carries a disc along the track. It is as wide as the track, so a share of itself needs no layout. */
export function Marker({ position, children }: Props) {
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(position.get() - 1) * 100}%` }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>;
}
