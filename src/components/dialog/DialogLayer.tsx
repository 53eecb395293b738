import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Dialog } from '@/src/state/dialogs';
import { CARD_RADIUS, FLOATING_SHADOW, MARGIN } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { useApp, useSlice } from '../appState';
import { Label } from '../Label';
import { OptionList } from './OptionList';
import { TextQuestion } from './TextQuestion';

function DialogCard({ dialog }: { dialog: Dialog }) {
  const styles = useSheet(sheets);
  const { top, bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      {/* A stray touch closes a menu, but never throws typed text away. */}
      {dialog.kind === 'options' && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dialog.cancel}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={dialog.title}
        onAccessibilityEscape={dialog.cancel}
        style={[styles.card, { marginTop: top + MARGIN, marginBottom: bottom + MARGIN }]}>
        <ScrollView keyboardShouldPersistTaps="always" bounces={false}>
          <View style={styles.heading}>
            <Label role="heading" weight="semibold" style={styles.centred}>
              {dialog.title}
            </Label>
            {dialog.message ? (
              <Label size="detail" color="detail" style={styles.centred}>
                {dialog.message}
              </Label>
            ) : null}
          </View>
          {dialog.kind === 'text' ? (
            <TextQuestion dialog={dialog} />
          ) : (
            <OptionList dialog={dialog} />
          )}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Draws the open dialog over `children`. It isn't a Modal, which would cover the toasts. */
export function DialogLayer({ children }: { children: ReactNode }) {
  const styles = useSheet(sheets);
  const { dialogs, system } = useApp();
  const dialog = useSlice(dialogs.store, (state) => state.open);
  useEffect(() => (dialog ? system.interceptBack(dialog.cancel) : undefined), [dialog, system]);

  return (
    <>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.behind}>
        {children}
      </View>
      {dialog && <DialogCard key={dialog.key} dialog={dialog} />}
    </>
  );
}

const sheets = themed((colors) => ({
  behind: { flex: 1 },
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1.5 * MARGIN,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 320,
    flexShrink: 1,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  heading: { gap: 4, padding: MARGIN },
  centred: { textAlign: 'center' },
}));
