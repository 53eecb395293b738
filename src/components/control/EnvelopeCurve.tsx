import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { CARD_RADIUS, MARGIN } from '@/src/theme/metrics';
import { themed, useColors, useSheet } from '@/src/theme/theme';

import { useApp, useLive, useSlice } from '../appState';
import { MOVING_PACE } from '../pace';
import { ENVELOPE_BOX, envelopePath, type EnvelopeName } from './envelopePath';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The envelope as it sounds now, over a dashed line of it as it is set. */
export function EnvelopeCurve({ envelope }: { envelope: EnvelopeName }) {
  const styles = useSheet(sheets);
  const colors = useColors();
  const { live, sound } = useApp();
  const asSet = useSlice(
    sound.store,
    (state) => envelopePath(envelope, (id) => state.sound.params[id].value),
    MOVING_PACE,
  );
  const asHeard = useLive(live, (positions) => envelopePath(envelope, (id) => positions[id]));
  const animatedProps = useAnimatedProps(() => ({ d: asHeard.get() }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Curve of the ${envelope} envelope`}
      style={styles.card}>
      <Svg width="100%" height="100%" viewBox={ENVELOPE_BOX} preserveAspectRatio="none">
        <Path
          d={asSet}
          fill="none"
          stroke={colors.detail}
          strokeDasharray="3 4"
          vectorEffect="non-scaling-stroke"
        />
        <AnimatedPath
          testID={`curve-${envelope}`}
          animatedProps={animatedProps}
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
