import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOUCH, TWO_COLUMNS_FROM } from '@/src/theme/metrics';
import { themed, useSheet } from '@/src/theme/theme';

import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { ManyFingersContext, TAB_ROLE, Touchable } from '../Touchable';

export type Tab = { route: string; label: string; icon: IconName };

type Props = { tabs: Tab[]; current: string; onSelect(route: string): void };

function TabButton({
  tab,
  chosen,
  onSelect,
}: Pick<Props, 'onSelect'> & { tab: Tab; chosen: boolean }) {
  const styles = useSheet(sheets);
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={chosen}
      onPress={() => onSelect(tab.route)}
      style={[styles.tab, chosen && styles.chosen]}>
      <View style={styles.icon}>
        <Icon name={tab.icon} color={chosen ? 'accent' : 'text'} />
      </View>
      <Label size="micro" weight="medium" color={chosen ? 'accent' : 'detail'} style={styles.word}>
        {tab.label}
      </Label>
    </Touchable>
  );
}

export function TabStrip({ tabs, current, onSelect }: Props) {
  const styles = useSheet(sheets);
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.strip, { paddingBottom: Math.max(bottom, 4) }]}>
      <View role="tablist" aria-label="Screens" style={styles.row}>
        <ManyFingersContext value>
          {tabs.map((tab) => (
            <TabButton
              key={tab.route}
              tab={tab}
              chosen={tab.route === current}
              onSelect={onSelect}
            />
          ))}
        </ManyFingersContext>
      </View>
    </View>
  );
}

const sheets = themed((colors) => ({
  strip: {
    alignItems: 'center',
    paddingTop: 4,
    paddingHorizontal: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  row: { width: '100%', maxWidth: TWO_COLUMNS_FROM, flexDirection: 'row' },
  // All eight fit a 360 pt screen because each is only as wide as its word needs.
  tab: {
    flexGrow: 1,
    height: TOUCH + 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 12,
  },
  icon: { width: 36, alignItems: 'center' },
  word: { paddingHorizontal: 2, letterSpacing: -0.2 },
  chosen: { backgroundColor: colors.accentWash },
}));
