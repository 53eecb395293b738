import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import type { Dialog, TextDialog } from '@/src/state/dialogs';
import { BUTTON_RADIUS, MARGIN, TOUCH } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { Label, useLabelProps } from '../Label';
import { DialogButton } from './DialogButton';

export function TextQuestion({ dialog }: { dialog: Dialog & TextDialog }) {
  const styles = useSheet(sheets);
  const look = useLabelProps({});
  const [text, setText] = useState(dialog.initial);
  const [problem, setProblem] = useState<string>();
  const input = useRef<TextInput>(null);
  // Not autoFocus, which on iOS leaves the text unselected.
  useEffect(() => input.current?.focus(), []);

  function submit() {
    const refusal = dialog.submit(text);
    setProblem(refusal);
    if (refusal) AccessibilityInfo.announceForAccessibility(refusal);
  }

  return (
    <>
      <View style={styles.form}>
        <Label size="detail" color="detail">
          {dialog.label}
        </Label>
        <TextInput
          {...look}
          ref={input}
          selectTextOnFocus
          autoCorrect={false}
          autoCapitalize={dialog.numeric ? 'none' : 'words'}
          // A number pad has no minus sign on iOS, and no letters for a unit anywhere.
          keyboardType={dialog.numeric ? 'numbers-and-punctuation' : 'default'}
          enterKeyHint="done"
          submitBehavior="submit"
          aria-label={dialog.label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          style={[look.style, styles.input]}
        />
        {problem ? (
          <Label role="alert" size="detail" color="danger">
            {problem}
          </Label>
        ) : null}
      </View>
      <View style={styles.buttons}>
        <DialogButton label="Cancel" color="detail" onPress={dialog.cancel} style={styles.half} />
        <DialogButton
          label={dialog.action}
          color="accent"
          weight="semibold"
          onPress={submit}
          style={styles.half}
        />
      </View>
    </>
  );
}

const sheets = themed((colors) => ({
  form: { gap: 6, paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  input: {
    minHeight: TOUCH,
    paddingHorizontal: 12,
    borderRadius: BUTTON_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  buttons: { flexDirection: 'row' },
  half: { flex: 1 },
}));
