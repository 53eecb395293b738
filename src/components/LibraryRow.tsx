import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { GAP, MARGIN } from '@/src/theme/metrics';

import { RoundButton } from './buttons';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { name: string; date: string; extra?: string; onMore(): void };

export function LibraryRow({ name, date, extra, onMore, children, ...touchable }: Props) {
  const when = format(date, "d MMM yyyy 'at' HH:mm");
  return (
    <View style={styles.row}>
      <Touchable {...touchable} style={styles.main}>
        <View style={styles.text}>
          <Label weight="medium">{name}</Label>
          <Label size="detail" color="detail">
            {extra ? `${when} · ${extra}` : when}
          </Label>
        </View>
        {children}
      </Touchable>
      <RoundButton icon="more" label={`More for ${name}`} onPress={onMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: GAP },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: MARGIN,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 2 },
});
