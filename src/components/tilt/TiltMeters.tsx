import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DIRECTIONS, type Direction } from '@/src/patch/sound';
import { GAP, MARGIN } from '@/src/theme/metrics';
import { themed, useColors, useSheet } from '@/src/theme/theme';

import { useApp, useLive } from '../appState';
import { Label } from '../Label';
import { LiveLabel } from '../LiveLabel';
import { activatedBy } from '../Touchable';
import { DIRECTION_SIGNS } from './directionSigns';

function Meter({ direction }: { direction: Direction }) {
  const styles = useSheet(sheets);
  const backgroundColor = useColors()[direction];
  const { motion } = useApp();
  const lean = useLive(motion, (readings) => readings[direction]);
  const filled = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(lean.get() - 1) * 100}%` }],
  }));

  return (
    <View testID={`meter-${direction}`} style={styles.meter}>
      <Label size="button" weight="medium" color={direction} style={styles.sign}>
        {DIRECTION_SIGNS[direction]}
      </Label>
      <View style={styles.rail}>
        <Animated.View style={[styles.fill, { backgroundColor }, filled]} />
      </View>
      <LiveLabel
        size="button"
        align="right"
        source={motion}
        text={(readings) => readings[direction].toFixed(2)}
        widest="0.00"
      />
    </View>
  );
}

export function TiltMeters() {
  const styles = useSheet(sheets);
  const { motion } = useApp();
  // They change too fast to be announced, so a screen reader asks for them.
  function announce() {
    const readings = motion.getState();
    const parts = DIRECTIONS.map((direction) => `${direction} ${readings[direction].toFixed(2)}`);
    AccessibilityInfo.announceForAccessibility(parts.join(', '));
  }
  return (
    <View
      {...activatedBy(announce)}
      role="group"
      aria-label="Tilt readings"
      accessibilityHint="Reads them out"
      style={styles.meters}>
      {DIRECTIONS.map((direction) => (
        <Meter key={direction} direction={direction} />
      ))}
    </View>
  );
}

const sheets = themed((colors) => ({
  meters: { gap: 10, padding: MARGIN },
  meter: { flexDirection: 'row', alignItems: 'center', gap: GAP + 4 },
  sign: { minWidth: 100 },
  rail: { flex: 1, height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.track },
  fill: { flex: 1 },
}));
