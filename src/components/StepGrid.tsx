import { View } from 'react-native';

import { BUTTON_RADIUS, TOUCH } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { useApp, useSlice } from './appState';
import { Label } from './Label';
import { Touchable } from './Touchable';

type Position = { pattern: number; step: number; arpStep: number };

type Props = {
  steps: { text: string; sounds: boolean }[];
  /** Steps from here on are kept but not played. */
  length: number;
  selected: number;
  onSelect(step: number): void;
  /** Which of these steps is playing. */
  playhead(position: Position): number;
};

const COLUMNS = 4;
const ROW_HEIGHT = TOUCH + 4;

function Playhead({ playhead }: Pick<Props, 'playhead'>) {
  const styles = useSheet(sheets);
  const step = useSlice(useApp().transport.store, playhead);
  if (step < 0) return null;
  const translateX = `${(step % COLUMNS) * 100}%` as const;
  const translateY = Math.floor(step / COLUMNS) * ROW_HEIGHT;
  return (
    <View
      testID="playhead"
      style={[styles.cell, styles.playhead, { transform: [{ translateX }, { translateY }] }]}>
      <View style={styles.playheadBar} />
    </View>
  );
}

type CellProps = Props['steps'][number] &
  Pick<Props, 'onSelect'> & { step: number; played: boolean; chosen: boolean };

function StepCell({ step, text, sounds, played, chosen, onSelect }: CellProps) {
  const styles = useSheet(sheets);
  const lit = sounds && played;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={`Step ${step + 1}, ${sounds ? text : 'off'}${played ? '' : ', past the end'}`}
      onPress={() => onSelect(step)}
      style={styles.cell}>
      <View
        style={[
          styles.face,
          !played && styles.unplayed,
          lit && styles.lit,
          chosen && styles.chosen,
        ]}>
        <Label size="micro" figures color={lit ? 'onFill' : 'detail'} style={styles.number}>
          {step + 1}
        </Label>
        <Label size="button" weight="semibold" color={lit ? 'onFill' : 'detail'}>
          {sounds ? text : '–'}
        </Label>
      </View>
    </Touchable>
  );
}

/** Sixteen steps, a beat to a row. */
export function StepGrid({ steps, length, selected, onSelect, playhead }: Props) {
  const styles = useSheet(sheets);
  return (
    <View role="radiogroup" aria-label="Steps" style={styles.grid}>
      {steps.map(({ text, sounds }, step) => (
        <StepCell
          key={step}
          {...{ step, text, sounds, onSelect }}
          played={step < length}
          chosen={step === selected}
        />
      ))}
      <Playhead playhead={playhead} />
    </View>
  );
}

const sheets = themed((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: 10 },
  cell: { width: `${100 / COLUMNS}%`, height: ROW_HEIGHT, padding: 2 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_RADIUS,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  unplayed: { backgroundColor: colors.card },
  lit: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  chosen: { borderColor: colors.text },
  number: { position: 'absolute', top: 2, left: 5 },
  playhead: { position: 'absolute', justifyContent: 'flex-end', pointerEvents: 'none' },
  playheadBar: {
    height: 3,
    marginHorizontal: 18,
    marginBottom: 5,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));
