import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_RADIUS, GAP, MARGIN } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { Label } from './Label';

type Props = { title?: string; note?: string; testID?: string; children: ReactNode };

export function Divider() {
  return <View style={useSheet(sheets).divider} />;
}

export function Footnote({ children }: { children: string }) {
  return (
    <Label size="detail" color="detail" style={useSheet(sheets).aside}>
      {children}
    </Label>
  );
}

/** A rounded group, with a hairline between its children. */
export function Card({ title, note, testID, children }: Props) {
  const styles = useSheet(sheets);
  return (
    <>
      {title ? (
        <Label role="heading" size="detail" weight="medium" color="detail" style={styles.aside}>
          {title}
        </Label>
      ) : null}
      <View testID={testID} style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
      {note ? <Footnote>{note}</Footnote> : null}
    </>
  );
}

const sheets = themed((colors) => ({
  card: { borderRadius: CARD_RADIUS, backgroundColor: colors.card },
  aside: { paddingHorizontal: MARGIN, paddingVertical: GAP - 2 },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: MARGIN,
    backgroundColor: colors.hairline,
  },
}));
