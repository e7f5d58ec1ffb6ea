import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RouteCard, RoutePlaceholder } from '@/features/route/components/RouteCard';
import { useSyncEngine } from '@/features/sync/SyncProvider';
import { useIsOnline } from '@/services/services-context';

import type { DailyReport } from '../daily-report';

/** The map, or the reason why there is none. */
export function ReportRoute({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncEngine = useSyncEngine();
  const isOnline = useIsOnline();
  const { route, workdays, pendingWorkdayIds } = report;

  useEffect(() => {
    if (pendingWorkdayIds.length > 0) syncEngine.prioritizeRoutes(pendingWorkdayIds);
  }, [pendingWorkdayIds, syncEngine]);

  if (pendingWorkdayIds.length > 0) {
    const message = isOnline ? t('report.routePendingHint') : t('report.routePendingOfflineHint');
    return (
      <RoutePlaceholder
        icon="cloud-download-outline"
        title={t('report.routePending')}
        message={message}
      />
    );
  }
  if (route.drawing) return <RouteCard drawing={route.drawing} />;

  const workdayWithoutDistance = workdays.find((workday) => workday.distanceKm === 0);
  return (
    <RoutePlaceholder
      icon="map-outline"
      title={t('report.noRoute')}
      message={workdayWithoutDistance ? t('workday.noRouteHint') : t('report.typedDistanceHint')}
    >
      {workdayWithoutDistance && (
        <Button
          label={t('workday.enterDistance')}
          variant="accent"
          isCompact
          onPress={() =>
            navigation.navigate('WorkdayForm', { workdayId: workdayWithoutDistance.id })
          }
        />
      )}
    </RoutePlaceholder>
  );
}
