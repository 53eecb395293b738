import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { isConfirmation } from '@/src/state/notices';
import { CARD_RADIUS, FLOATING_SHADOW, GAP, MARGIN } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { useApp, useSlice } from '../appState';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { HEADER_HEIGHT } from './Header';

const SHOWN_MS = { short: 2000, long: 5000 };

function ToastCard({ type, text1, text2, isVisible }: ToastConfigParams<unknown>) {
  const styles = useSheet(sheets);
  // The library only moves a finished toast off the screen, where a screen reader still finds it.
  if (!isVisible) return null;
  const problem = type === 'problem';
  return (
    <Pressable role="alert" onPress={() => Toast.hide()} style={styles.card}>
      <Icon name={problem ? 'alert' : 'check'} color={problem ? 'danger' : 'accent'} />
      <View style={styles.text}>
        <Label size="detail" weight="semibold">
          {text1}
        </Label>
        {text2 ? (
          <Label size="detail" color="detail">
            {text2}
          </Label>
        ) : null}
      </View>
    </Pressable>
  );
}

const drawToast = (params: ToastConfigParams<unknown>) => <ToastCard {...params} />;
const CONFIG: ToastConfig = { info: drawToast, problem: drawToast };

export function Toasts() {
  const notice = useSlice(useApp().notices.store, (state) => state.latest);
  const { top } = useSafeAreaInsets();
  const still = useReducedMotion();

  useEffect(() => {
    if (!notice) return Toast.hide();
    const { kind, title, detail } = notice;
    const visibilityTime = isConfirmation(notice) ? SHOWN_MS.short : SHOWN_MS.long;
    Toast.show({ type: kind, text1: title, text2: detail, visibilityTime });
    AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
  }, [notice]);

  return (
    <Toast
      type="info"
      swipeable={false}
      config={CONFIG}
      topOffset={top + HEADER_HEIGHT}
      animationConfig={{ type: 'timing', duration: still ? 0 : 180 }}
    />
  );
}

const sheets = themed((colors) => ({
  card: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP + 2,
    paddingHorizontal: MARGIN,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1, gap: 2 },
}));
