import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo } from 'react';

import { rerunDeferredQueries } from '@/db/query-client';
import { CargoFormScreen } from '@/features/cargo/screens/CargoFormScreen';
import { DailyReportScreen } from '@/features/daily-report/screens/DailyReportScreen';
import { ExportScreen } from '@/features/export/screens/ExportScreen';
import { ItemFormScreen } from '@/features/maintenance/screens/ItemFormScreen';
import { ItemScreen } from '@/features/maintenance/screens/ItemScreen';
import { OdometerFormScreen } from '@/features/maintenance/screens/OdometerFormScreen';
import { ServiceRecordFormScreen } from '@/features/maintenance/screens/ServiceRecordFormScreen';
import { EntryFormScreen } from '@/features/money/screens/EntryFormScreen';
import { CycleEditorScreen } from '@/features/schedule/screens/CycleEditorScreen';
import { EndCycleScreen } from '@/features/schedule/screens/EndCycleScreen';
import { CurrencyScreen } from '@/features/settings/screens/CurrencyScreen';
import { DailyGoalScreen } from '@/features/settings/screens/DailyGoalScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { VehicleFormScreen } from '@/features/settings/screens/VehicleFormScreen';
import { StatisticsScreen } from '@/features/statistics/screens/StatisticsScreen';
import { WorkdayFormScreen } from '@/features/workday/screens/WorkdayFormScreen';
import { subscribeToForeground } from '@/services/time-hooks';
import { createNavigationTheme } from '@/theme/library-themes';
import { useTheme } from '@/theme/theme-context';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  const queryClient = useQueryClient();
  useEffect(() => subscribeToForeground(() => rerunDeferredQueries(queryClient)), [queryClient]);

  return (
    <NavigationContainer
      onStateChange={() => rerunDeferredQueries(queryClient)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="DailyReport" component={DailyReportScreen} />
          <Stack.Screen name="Statistics" component={StatisticsScreen} />
          <Stack.Screen name="MaintenanceItem" component={ItemScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="CurrencyPicker" component={CurrencyScreen} />
          {/* Forms are not native modals, which iOS would draw above Paper's dialogs. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 250 }}>
            <Stack.Screen name="WorkdayForm" component={WorkdayFormScreen} />
            <Stack.Screen name="EntryForm" component={EntryFormScreen} />
            <Stack.Screen name="CargoForm" component={CargoFormScreen} />
            <Stack.Screen name="CycleEditor" component={CycleEditorScreen} />
            <Stack.Screen name="EndCycleForm" component={EndCycleScreen} />
            <Stack.Screen name="MaintenanceItemForm" component={ItemFormScreen} />
            <Stack.Screen name="ServiceRecordForm" component={ServiceRecordFormScreen} />
            <Stack.Screen name="OdometerForm" component={OdometerFormScreen} />
            <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
            <Stack.Screen name="DailyGoalForm" component={DailyGoalScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
