import { View } from 'react-native';

import { noteName, OCTAVE } from '@/src/patch/music';
import { themed, useSheet } from '@/src/theme/theme';

import { useApp, useSlice } from '../appState';
import { Label } from '../Label';
import { activatedBy } from '../Touchable';
import type { Pad } from './keyboardLayout';

type Props = { pad: Pad; note: number };

export function KeyPad({ pad, note }: Props) {
  const styles = useSheet(sheets);
  const { keys } = useApp();
  const lit = useSlice(
    keys.store,
    ({ pressed, holds }) => pressed.includes(note) || holds.includes(note),
  );
  return (
    <View
      {...activatedBy(() => keys.audition(note))}
      role="button"
      aria-label={noteName(note)}
      style={[styles.pad, pad.box, pad.black && styles.blackSurround]}>
      <View style={[styles.face, styles.key, pad.black && styles.black, lit && styles.lit]}>
        {note % OCTAVE === 0 && (
          <Label size="small" weight="semibold" color={lit ? 'onFill' : 'onWhiteKey'}>
            {noteName(note)}
          </Label>
        )}
      </View>
    </View>
  );
}

export function HoldPad({ pad, note }: Props) {
  const styles = useSheet(sheets);
  const { keys } = useApp();
  const held = useSlice(keys.store, ({ holds }) => holds.includes(note));
  return (
    <View
      {...activatedBy(() => keys.toggleHold(note))}
      role="switch"
      aria-checked={held}
      aria-label={`Hold ${noteName(note)}`}
      style={[styles.pad, pad.box]}>
      <View style={[styles.face, styles.hold, held && styles.lit]}>
        <Label size="micro" weight="medium" color={held ? 'onFill' : 'detail'}>
          Hold
        </Label>
      </View>
    </View>
  );
}

const sheets = themed((colors) => ({
  pad: { position: 'absolute', padding: 1.5 },
  blackSurround: {
    zIndex: 1,
    borderBottomLeftRadius: 9,
    borderBottomRightRadius: 9,
    backgroundColor: colors.ground,
  },
  face: { flex: 1, alignSelf: 'stretch', alignItems: 'center', borderRadius: 7 },
  key: {
    justifyContent: 'flex-end',
    paddingBottom: 6,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.whiteKey,
  },
  black: { backgroundColor: colors.blackKey },
  hold: { justifyContent: 'center', backgroundColor: colors.card },
  lit: { backgroundColor: colors.accentFill },
}));
