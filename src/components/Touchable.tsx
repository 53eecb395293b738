import { createContext, useContext, useState } from 'react';
import { Platform, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** True where buttons must work while other fingers are down. Pressable follows only the first. */
export const ManyFingersContext = createContext(false);

export type TouchableProps = ViewProps & { onPress(): void; disabled?: boolean };

/** VoiceOver has no trait for a tab, and would read one as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAP_SLOP = 10;
const LONGEST_PRESS_MS = 60_000;

/** Lets a screen reader press a view that handles its own touches. */
export function activatedBy(action: () => void): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: action,
    onAccessibilityTap: action,
  };
}

function GestureTouchable({ onPress, disabled = false, style, ...view }: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  const press = () => disabled || onPress();
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(LONGEST_PRESS_MS)
    .onBegin(() => setPressed(true))
    .onStart(press)
    .onFinalize(() => setPressed(false));

  return (
    <GestureDetector gesture={tap} touchAction="pan-x">
      <View
        {...view}
        {...activatedBy(press)}
        aria-disabled={disabled}
        tabIndex={0}
        style={[style, pressed && styles.pressed, disabled && styles.disabled]}
      />
    </GestureDetector>
  );
}

export function Touchable({ onPress, ...props }: TouchableProps) {
  const manyFingers = useContext(ManyFingersContext);
  if (manyFingers) return <GestureTouchable role="button" {...props} onPress={onPress} />;
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [
        props.style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
