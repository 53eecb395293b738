import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';

import type { LibraryState } from '@/src/state/library';
import { CARD_RADIUS, MARGIN } from '@/src/theme/metrics';
import { themed, useColors, useSheet } from '@/src/theme/theme';

import { useSlice, type Source } from './appState';
import { Divider, Footnote } from './Card';
import { Message } from './Message';

type Props<T> = {
  library: { store: Source<LibraryState<T>>; open(): Promise<void> };
  header?: ReactElement;
  empty: ReactElement;
  renderRow(item: T): ReactElement;
};

function damageReport(count: number): string {
  return count === 1
    ? '1 damaged file was skipped. It is still on this phone.'
    : `${count} damaged files were skipped. They are still on this phone.`;
}

/** Presets or recordings, as one long card. */
export function LibraryList<T extends { id: string }>({
  library,
  header,
  empty,
  renderRow,
}: Props<T>) {
  const styles = useSheet(sheets);
  const colors = useColors();
  const { phase, items, damaged } = useSlice(library.store, (state) => state);
  useFocusEffect(useCallback(() => void library.open(), [library]));

  const placeholders = {
    ready: empty,
    loading: <ActivityIndicator aria-label="Loading" color={colors.detail} style={styles.fill} />,
    failed: (
      <Message
        icon="alert"
        text="The list could not be read."
        action={{ label: 'Try again', onPress: library.open }}
      />
    ),
  };

  return (
    <FlatList
      data={items}
      windowSize={5}
      contentContainerStyle={[styles.fill, styles.content]}
      ListEmptyComponent={placeholders[phase]}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {header}
          {damaged > 0 && <Footnote>{damageReport(damaged)}</Footnote>}
        </>
      }
      renderItem={({ item, index }) => (
        <View
          style={[styles.row, index === 0 && styles.top, index === items.length - 1 && styles.end]}>
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const sheets = themed((colors) => ({
  fill: { flexGrow: 1 },
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  header: { marginBottom: 10 },
  row: { backgroundColor: colors.card },
  top: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  end: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
}));
