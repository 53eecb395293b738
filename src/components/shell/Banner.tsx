import { useContext, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { StopReason } from '@/src/state/audioPower';
import { BUTTON_RADIUS, GAP, MARGIN, TOUCH } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { ShownContext, useApp, useSlice } from '../appState';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Touchable } from '../Touchable';

const CAUSES: Record<StopReason, string> = {
  background: 'Swaytone was in the background.',
  interrupted: 'A call or another app took over.',
  routeLost: 'The headphones or speaker changed.',
  engineFailed: 'The synth hit an error.',
  deviceFailed: 'The audio device refused to play.',
  deviceSlow: 'The audio device was slow to start.',
  deviceStalled: 'The audio device stopped responding.',
};

export function useBanner() {
  const { power, motion } = useApp();
  const stoppedBy = useSlice(power.store, (state) => state.stoppedBy);
  const hasMotion = useSlice(motion.store, (state) => state.available);
  return stoppedBy ?? (hasMotion ? null : 'noMotion');
}

function AudioStopped({ cause }: { cause: string }) {
  const styles = useSheet(sheets);
  const shown = useContext(ShownContext);
  useEffect(() => {
    if (shown.getState()) AccessibilityInfo.announceForAccessibility(`Audio stopped. ${cause}`);
  }, [cause, shown]);

  return (
    <Touchable onPress={useApp().power.resume} style={styles.banner}>
      <Icon name="play" color="accent" size={20} />
      <View style={styles.text}>
        <Label size="small" weight="semibold">
          Audio stopped — tap to resume
        </Label>
        <Label size="small" color="detail" numberOfLines={1}>
          {cause}
        </Label>
      </View>
    </Touchable>
  );
}

export function Banner() {
  const styles = useSheet(sheets);
  const banner = useBanner();
  if (!banner) return null;
  if (banner !== 'noMotion') return <AudioStopped cause={CAUSES[banner]} />;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="alert" color="accent" size={20} />
      <Label size="small" weight="semibold" style={styles.text}>
        Motion unavailable — sliders only
      </Label>
    </View>
  );
}

const sheets = themed((colors) => ({
  banner: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    marginHorizontal: MARGIN,
    marginBottom: GAP,
    paddingHorizontal: 10,
    borderRadius: BUTTON_RADIUS,
    backgroundColor: colors.accentWash,
  },
  text: { flex: 1 },
}));
