import { View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { CARD_RADIUS, MARGIN } from '@/src/theme/metrics';
import { themed, useColors, useSheet } from '@/src/theme/theme';

import { useApp, useLive } from '../appState';
import { AnimatedPath } from './AnimatedPath';
import { ENVELOPE_BOX, envelopePath, type EnvelopeName } from './envelopePath';

/** The envelope as it sounds now, over a dashed line of it as it is set. */
export function EnvelopeCurve({ envelope }: { envelope: EnvelopeName }) {
  const styles = useSheet(sheets);
  const colors = useColors();
  const { live, sound } = useApp();
  const asSet = useLive(sound.store, (state) =>
    envelopePath(envelope, (id) => state.sound.params[id].value),
  );
  const asHeard = useLive(live, (positions) => envelopePath(envelope, (id) => positions[id]));
  const dashed = useAnimatedProps(() => ({ d: asSet.get() }));
  const filled = useAnimatedProps(() => ({ d: asHeard.get() }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Curve of the ${envelope} envelope`}
      style={styles.card}>
      <Svg width="100%" height="100%" viewBox={ENVELOPE_BOX} preserveAspectRatio="none">
        <AnimatedPath
          testID={`curve-${envelope}-as-set`}
          animatedProps={dashed}
          fill="none"
          stroke={colors.detail}
          strokeDasharray="3 4"
          vectorEffect="non-scaling-stroke"
        />
        <AnimatedPath
          testID={`curve-${envelope}`}
          animatedProps={filled}
          fill={colors.accent}
          fillOpacity={0.16}
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const sheets = themed((colors) => ({
  card: {
    height: 92,
    marginHorizontal: MARGIN,
    marginBottom: 10,
    paddingHorizontal: MARGIN,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
}));
