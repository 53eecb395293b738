import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import { useLive, type Source } from './appState';
import { Label, useLabelProps, type LabelLook } from './Label';
import { READING_PACE } from './pace';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

type Props<State> = LabelLook & {
  source: Source<State>;
  text(state: State): string;
  /** Sets the width, so that nothing shifts as the text changes. */
  widest: string;
  align?: 'left' | 'right';
};

/** Text that changes with no render. Only an input's text can, so this is one that takes no touch. */
export function LiveLabel<State>({ source, text, widest, align = 'left', ...look }: Props<State>) {
  const shown = useLive(source, text, READING_PACE);
  const [initial] = useState(() => text(source.getState()));
  const { style, maxFontSizeMultiplier } = useLabelProps({ ...look, figures: true });
  // A render of TextInput puts `defaultValue` back in place of `text`, so both follow.
  const animatedProps = useAnimatedProps(() => ({ text: shown.get(), defaultValue: shown.get() }));

  return (
    <View aria-hidden style={styles.slot}>
      <Label {...look} figures numberOfLines={1} style={styles.sizer}>
        {widest}
      </Label>
      <AnimatedInput
        readOnly
        aria-disabled
        defaultValue={initial}
        animatedProps={animatedProps}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[style, styles.input, { textAlign: align }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { pointerEvents: 'none' },
  sizer: { opacity: 0, paddingRight: 2 },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0 },
});
