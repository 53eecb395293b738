import { View } from 'react-native';

import { useApp, useSlice } from '@/src/components/appState';
import { formatClock } from '@/src/components/formatClock';
import { Label } from '@/src/components/Label';
import { SequencerButton } from '@/src/components/SequencerButton';
import { Touchable } from '@/src/components/Touchable';
import { BLANK_SOUND } from '@/src/patch/sound';
import { BUTTON_RADIUS, GAP, MARGIN, TOUCH } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

const BIG_BUTTON = 48;

function PatternButton({ index }: { index: number }) {
  const styles = useSheet(sheets);
  const { transport } = useApp();
  const current = useSlice(transport.store, (state) => state.pattern === index);
  const selected = useSlice(transport.store, (state) => state.selected === index);
  const queued = selected && !current;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={`Pattern ${index + 1}${queued ? ', queued' : ''}`}
      onPress={() => transport.select(index)}
      style={styles.patternTarget}>
      <View style={[styles.pattern, current && styles.current, queued && styles.queued]}>
        <Label weight="semibold" color={current ? 'onFill' : 'text'}>
          {index + 1}
        </Label>
      </View>
    </Touchable>
  );
}

function RecordButton() {
  const styles = useSheet(sheets);
  const { recorder } = useApp();
  const { takeId, seconds } = useSlice(recorder.store, (state) => state);
  return (
    <>
      <Label
        role="timer"
        size="button"
        figures
        color={takeId ? 'danger' : 'detail'}
        style={styles.timer}>
        {formatClock(seconds)}
      </Label>
      <Touchable
        aria-label={takeId ? 'Stop recording' : 'Record'}
        onPress={recorder.toggle}
        style={[styles.big, styles.record]}>
        <View style={styles.recordRing}>{takeId ? <View style={styles.recordStop} /> : null}</View>
      </Touchable>
    </>
  );
}

export function TransportRow() {
  const styles = useSheet(sheets);
  return (
    <View style={[styles.row, styles.transport]}>
      <SequencerButton style={styles.big} />
      <View role="radiogroup" aria-label="Pattern" style={styles.row}>
        {BLANK_SOUND.patterns.map(({ index }) => (
          <PatternButton key={index} index={index} />
        ))}
      </View>
      <RecordButton />
    </View>
  );
}

const centred = { flex: 1, alignItems: 'center', justifyContent: 'center' } as const;

const sheets = themed((colors) => ({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  transport: { flexShrink: 0, gap: 4, marginHorizontal: MARGIN, marginVertical: GAP },
  big: { width: BIG_BUTTON, height: BIG_BUTTON },
  patternTarget: { width: TOUCH + 2, height: TOUCH + 2, flexShrink: 1, padding: 1 },
  pattern: { ...centred, borderRadius: BUTTON_RADIUS, backgroundColor: colors.card },
  current: { backgroundColor: colors.accentFill },
  queued: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.accent },
  timer: { flexGrow: 1, flexShrink: 0, textAlign: 'right' },
  record: { padding: 4, borderRadius: BIG_BUTTON, backgroundColor: colors.recordFill },
  recordRing: { ...centred, borderRadius: BIG_BUTTON, borderWidth: 3, borderColor: colors.onFill },
  recordStop: { width: 15, height: 15, borderRadius: 3, backgroundColor: colors.onFill },
}));
