import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARGIN } from '@/src/theme/metrics';

import { Banner } from './Banner';
import { Title } from './Title';

export const HEADER_HEIGHT = 56;

export function HeaderRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function Header({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <>
      <HeaderRow>
        <Title text={title} />
        {children}
      </HeaderRow>
      <Banner />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: MARGIN + 4,
    paddingRight: MARGIN,
  },
});
