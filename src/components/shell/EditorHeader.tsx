import { View } from 'react-native';

import { TOUCH } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { useApp, useSlice } from '../appState';
import { CapsuleButton, RoundButton } from '../buttons';
import { SequencerButton } from '../SequencerButton';
import { TiltDot } from '../tilt/TiltDot';
import { Header } from './Header';

export function UndoButton() {
  const { sound } = useApp();
  const canUndo = useSlice(sound.store, (state) => state.canUndo);
  return <RoundButton icon="undo" label="Undo" disabled={!canUndo} onPress={sound.undo} />;
}

/** The header of every screen that edits the sound. */
export function EditorHeader({ title }: { title: string }) {
  const styles = useSheet(sheets);
  const { listen } = useApp();
  const listening = useSlice(listen.store, (state) => state.listening);
  return (
    <Header title={title}>
      <UndoButton />
      <CapsuleButton
        label="Listen"
        role="switch"
        aria-checked={listening}
        filled={listening}
        onPress={listen.toggle}
      />
      <SequencerButton />
      <View style={styles.level}>
        <TiltDot size={TOUCH - 10} />
      </View>
    </Header>
  );
}

const sheets = themed((colors) => ({
  level: { padding: 5, borderRadius: TOUCH, backgroundColor: colors.card },
}));
