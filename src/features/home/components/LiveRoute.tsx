import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useScreenQuery } from '@/db/query-hooks';
import type { Workday } from '@/db/schema';
import { RouteCard, RoutePlaceholder } from '@/features/route/components/RouteCard';
import { createDayRouteLoader } from '@/features/route/day-route';
import { loadWorkdays } from '@/features/workday/workday-repository';
import { getDayRange } from '@/lib/dates';

import { useRecordingMode } from '../hooks/use-recording-mode';

const PLACEHOLDER_ICONS = {
  recording: 'locate-outline',
  routeOff: 'speedometer-outline',
  elsewhere: 'phone-portrait-outline',
} as const;

export function LiveRoute({ workday }: { workday: Workday }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = useRecordingMode(workday);
  const [loadDayRoute] = useState(createDayRouteLoader);
  const { data: drawing, isPending } = useScreenQuery({
    key: ['live-route', workday.date],
    tables: ['workday', 'route_point'],
    load: async (reader) => {
      const workdays = await loadWorkdays(reader, getDayRange(workday.date));
      return (await loadDayRoute(reader, workdays)).drawing;
    },
  });

  if (isPending) return <View style={styles.fill} />;
  if (drawing && mode !== 'routeOff') return <RouteCard drawing={drawing} style={styles.fill} />;
  return (
    <RoutePlaceholder
      icon={PLACEHOLDER_ICONS[mode]}
      title={t(`home.noMap.${mode}.title`)}
      message={t(`home.noMap.${mode}.message`)}
      style={styles.fill}
    >
      {mode === 'routeOff' && (
        <Button
          label={t('workday.enterDistance')}
          variant="accent"
          isCompact
          onPress={() => navigation.navigate('WorkdayForm', { workdayId: workday.id })}
        />
      )}
    </RoutePlaceholder>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
