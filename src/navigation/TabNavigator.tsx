import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FitText } from '@/components/ui/FitText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CargoLogScreen } from '@/features/cargo/screens/CargoLogScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { MaintenanceScreen } from '@/features/maintenance/screens/MaintenanceScreen';
import { MoneyScreen } from '@/features/money/screens/MoneyScreen';
import { CalendarScreen } from '@/features/schedule/screens/CalendarScreen';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Home: 'home',
  Calendar: 'calendar',
  Cargo: 'cube',
  Money: 'wallet',
  Maintenance: 'construct',
} as const;

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Cargo" component={CargoLogScreen} />
      <Tab.Screen name="Money" component={MoneyScreen} />
      <Tab.Screen name="Maintenance" component={MaintenanceScreen} />
    </Tab.Navigator>
  );
}

/** The default bar truncates "Maintenance" on narrow phones; this one shrinks the label. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'muted';
        const icon = isSelected ? TAB_ICONS[name] : (`${TAB_ICONS[name]}-outline` as const);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, name === 'Maintenance' && styles.wideTab]}
          >
            <Icon name={icon} color={color} size={SIZES.largeIcon} />
            <FitText variant="micro" color={color} isCentered>
              {t(`tabs.${name}`)}
            </FitText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: SPACING.xs },
  wideTab: { flex: 1.25 },
  tab: {
    flex: 1,
    minHeight: SIZES.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.tile,
  },
});
