import { useState } from 'react';
import { View, type TextProps } from 'react-native';

import { useApp, useSlice } from '@/src/components/appState';
import { TextButton } from '@/src/components/buttons';
import { Label } from '@/src/components/Label';
import { DIRECTION_SIGNS } from '@/src/components/tilt/directionSigns';
import { TiltDot } from '@/src/components/tilt/TiltDot';
import { linkedTo } from '@/src/patch/modulation';
import { PARAMS } from '@/src/patch/parameters';
import { DIRECTIONS, type Direction, type Sound } from '@/src/patch/sound';
import { CARD_RADIUS, GAP, MARGIN } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

// The button beside it ends the sentence.
const HINT = 'Hold the phone comfortably, then tap';
const LARGEST_DIAL = 200;

function describeLinks({ params }: Sound, direction: Direction): string {
  const [first, ...others] = linkedTo(params, direction);
  if (!first) return 'Nothing';
  return others.length > 0 ? `${PARAMS[first].name}\u00a0+${others.length}` : PARAMS[first].name;
}

type LinksProps = TextProps & { direction: Direction; joint: string; brief?: boolean };

/** What one direction changes in the current sound. */
function Links({ direction, joint, brief, ...text }: LinksProps) {
  const links = useSlice(useApp().sound.store, ({ sound }) => describeLinks(sound, direction));
  const sign = DIRECTION_SIGNS[direction];
  return (
    <Label
      {...text}
      size={brief ? 'micro' : 'small'}
      weight="medium"
      color={direction}>{`${brief ? sign[0] : sign}${joint}${links}`}</Label>
  );
}

export function TiltCard({ oneRow }: { oneRow: boolean }) {
  const styles = useSheet(sheets);
  const { motion, settings } = useApp();
  const available = useSlice(motion.store, (state) => state.available);
  const calibrated = useSlice(settings.store, (state) => state.calibrated);
  const [dialSize, setDialSize] = useState(0);

  const hint = available && !calibrated && (
    <Label size="small" color="detail" style={[styles.fill, styles.toRight]}>
      {HINT}
    </Label>
  );
  const calibrate = (
    <TextButton label="Calibrate" disabled={!available} onPress={motion.calibrate} />
  );

  if (oneRow) {
    return (
      <View style={[styles.card, styles.row]}>
        <TiltDot size={32} />
        {hint || (
          <View style={[styles.fill, styles.brief]}>
            {DIRECTIONS.map((way) => (
              <Links
                key={way}
                direction={way}
                joint=" "
                brief
                numberOfLines={1}
                style={styles.half}
              />
            ))}
          </View>
        )}
        {calibrate}
      </View>
    );
  }

  return (
    <View style={[styles.card, styles.compass]}>
      <Links direction="forward" joint=" · " style={styles.centred} />
      <View
        onLayout={({ nativeEvent }) => setDialSize(nativeEvent.layout.height)}
        style={[styles.fill, styles.row]}>
        <Links direction="left" joint={'\n'} style={[styles.fill, styles.toRight]} />
        {dialSize > 0 && <TiltDot detailed size={Math.min(dialSize, LARGEST_DIAL)} />}
        <Links direction="right" joint={'\n'} style={styles.fill} />
      </View>
      <Links direction="back" joint=" · " style={[styles.centred, !hint && styles.besideButton]} />
      <View style={hint ? [styles.row, styles.lastLine] : styles.corner}>
        {hint}
        {calibrate}
      </View>
    </View>
  );
}

const sheets = themed((colors) => ({
  card: {
    flex: 1,
    marginHorizontal: MARGIN,
    paddingHorizontal: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP + 2 },
  brief: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  half: { width: '50%' },
  compass: { gap: 4, paddingVertical: GAP },
  centred: { textAlign: 'center' },
  toRight: { textAlign: 'right' },
  besideButton: { marginHorizontal: 76 },
  lastLine: { marginVertical: -12, gap: 6 },
  corner: { position: 'absolute', right: 12, bottom: -6 },
}));
