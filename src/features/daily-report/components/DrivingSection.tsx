import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatRow } from '@/components/ui/StatRow';
import { RoutePlaceholder } from '@/features/route/components/RouteCard';
import { getDurationMs } from '@/features/route/route-analysis';
import { listRouteNotes } from '@/features/route/route-notes';
import { getTotalsStats } from '@/features/totals/stats';
import { formatDuration } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';
import { sumBy } from '@/lib/collections';

import type { DailyReport } from '../daily-report';
import { ReportRoute } from './ReportRoute';
import { WorkdayList } from './WorkdayList';

const NO_VALUE = '–';

/** The day's route, times, distance and stops. */
export function DrivingSection({
  report,
  isFuture,
}: {
  report: DailyReport;
  isFuture: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { date, workdays, route, loadedShare } = report;
  const [firstWorkday] = workdays;

  if (!firstWorkday) {
    return (
      <RoutePlaceholder
        icon="time-outline"
        title={t('report.noWorkday')}
        message={t(isFuture ? 'report.futureHint' : 'report.noWorkdayHint')}
      >
        {!isFuture && (
          <Button
            label={t('workday.add')}
            variant="accent"
            isCompact
            onPress={() => navigation.navigate('WorkdayForm', { date })}
          />
        )}
      </RoutePlaceholder>
    );
  }

  const stats = getTotalsStats(report.totals, formatter);
  const endedAt = workdays.at(-1)?.endedAt ?? null;
  const hasTypedDistance = workdays.some((workday) => workday.distanceSource === 'manual');
  const hasGpsDistance = workdays.some((workday) => workday.distanceSource === 'gps');
  const hasCompleteRoute = route.drawing !== null && report.pendingWorkdayIds.length === 0;
  const notes = hasGpsDistance ? listRouteNotes(route, formatter) : [];

  return (
    <>
      <ReportRoute report={report} />
      <Card>
        <StatRow
          stats={[
            { label: t('workday.started'), value: formatter.formatTime(firstWorkday.startedAt) },
            {
              label: t('workday.finished'),
              value: endedAt === null ? t('workday.notYet') : formatter.formatTime(endedAt),
            },
            stats.workingTime,
          ]}
        />
        <StatRow
          stats={[
            hasTypedDistance
              ? { ...stats.distance, label: t('workday.typedDistance') }
              : stats.distance,
            {
              label: t('report.loaded'),
              value: loadedShare === null ? NO_VALUE : formatter.formatPercent(loadedShare),
            },
            {
              label: t('report.stopped'),
              value: hasCompleteRoute
                ? formatDuration(sumBy(route.stops, getDurationMs))
                : NO_VALUE,
            },
          ]}
        />
      </Card>
      {notes.length > 0 && (
        <Banner tone="info" title={t('report.estimated')} message={notes.join(' ')} />
      )}
      {workdays.length > 1 && <WorkdayList workdays={workdays} />}
      <ListCard>
        {route.stops.map((stop, index) => (
          <ListRow
            key={stop.startedAt}
            icon="pause"
            iconColor="warning"
            title={t('report.stop', {
              number: index + 1,
              duration: formatDuration(getDurationMs(stop)),
            })}
            subtitle={formatter.formatTimeRange(stop.startedAt, stop.endedAt)}
          />
        ))}
      </ListCard>
    </>
  );
}
