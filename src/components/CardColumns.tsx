import { Children, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MARGIN, TWO_COLUMNS_FROM } from '@/src/theme/metrics';

import { Pane } from './Pane';

type Props = {
  /** The list goes back to its top when this changes. */
  page?: number;
  /** Cards past this many are kept, but hidden. */
  count?: number;
  children: ReactNode;
};

const CARD_GAP = 10;

/** Scrolls cards in one column, or in two where they fit. */
export function CardColumns({ page, count = Infinity, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [page]);

  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.columns}>
      {Children.toArray(children).map((card, index) => (
        <Pane key={index} shown={index < count} style={styles.cell}>
          {card}
        </Pane>
      ))}
      {/* Keeps an odd last card to one column's width. */}
      <View style={styles.cell} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP, paddingHorizontal: MARGIN },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: (TWO_COLUMNS_FROM - 2 * MARGIN - CARD_GAP) / 2 },
});
