import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n/index.ts';
import { Icon, makeStyles, radius, space, Text, Touchable } from '../ui/index.ts';

export const TABS = [
  { name: 'Dashboard', icon: House, label: 'common.tabs.dashboard' },
  { name: 'Catalog', icon: LayoutGrid, label: 'common.tabs.catalog' },
  { name: 'Orders', icon: Package, label: 'common.tabs.orders' },
  { name: 'Account', icon: CircleUserRound, label: 'common.tabs.account' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, label }, index) => {
        const selected = index === state.index;
        const color = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon icon={icon} color={color} />
            </View>
            <Text
              variant="caption"
              strong
              color={color}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  // Tabs are equally wide, until a long label takes what the short ones can spare.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  label: { minWidth: 72, paddingHorizontal: 2 },
  pill: { paddingHorizontal: 18, paddingVertical: space.xs, borderRadius: radius.pill },
  selected: { backgroundColor: colors.accentTint },
}));
