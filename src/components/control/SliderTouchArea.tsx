import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Range } from '@/src/patch/parameters';

import { useApp } from '../appState';
import type { Binding } from './binding';
import { sliderGesture, useGestures } from './gestures';

type Props = { binding: Binding; range: Range; reset?(): void; type?(): void; children: ReactNode };

/** Takes the touches for children that end with a Track. */
export function SliderTouchArea({ children, ...control }: Props) {
  const tick = useApp().system.hapticTick;
  const { gesture, measure } = useGestures(sliderGesture, { ...control, tick });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}>{children}</View>
    </GestureDetector>
  );
}
