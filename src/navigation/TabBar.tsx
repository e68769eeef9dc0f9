import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { useServices } from '../hooks/useServices';
import { COLORS } from '../theme/colors';
import { SPACING } from '../theme/layout';

import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Summary: 'stats-chart',
  Medications: 'medkit',
  Settings: 'settings',
} as const;

/** iOS has no trait for `tablist` or `tab`, and Android throws for `tabbar`. */
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** Each tab is as wide as its label needs, so long translations are not truncated. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <View
      {...BAR_ROLE_PROPS}
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isActive = index === state.index;
        const color = isActive ? COLORS.accent : COLORS.secondaryText;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            aria-label={t(`common.tabs.${name}`)}
            onPress={() => {
              if (!isActive) system.playHaptic('selection');
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <Icon
              name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={25}
              color={color}
            />
            <Text variant="tabLabel" color={color} numberOfLines={1}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: COLORS.tabBar,
    borderTopColor: COLORS.border,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
  },
  tab: {
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    minWidth: '22%',
    paddingBottom: SPACING.xs,
    paddingTop: SPACING.sm,
  },
});
