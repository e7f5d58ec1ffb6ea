import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useScreenQuery } from '@/db/query-hooks';
import { describeLimit, URGENCY_COLORS } from '@/features/maintenance/due-text';
import { useMaintenanceOverview } from '@/features/maintenance/hooks/use-maintenance-overview';
import { getItemIcon } from '@/features/maintenance/recommended-items';
import { type CalendarDay, loadCalendarDay } from '@/features/schedule/calendar-month';
import { getNetColor } from '@/features/totals/stats';
import { hasRecords } from '@/features/totals/totals';
import { TOTALS_TABLES } from '@/features/totals/totals-repository';
import { findPreviousWorkDate } from '@/features/workday/workday-repository';
import { formatHours, joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';

/** Leads to today's report, the previous workday's report and the most urgent service. */
export function Shortcuts({ today }: { today: CalendarDay }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { data: previousDay } = useScreenQuery({
    key: ['previous-workday', today.date],
    tables: TOTALS_TABLES,
    load: async (reader) => {
      const date = await findPreviousWorkDate(reader, today.date);
      return date === null ? null : loadCalendarDay(reader, date);
    },
  });
  const [mostUrgent] = useMaintenanceOverview().data?.itemStatuses ?? [];
  const limit = mostUrgent?.dueStatus?.leadingLimit;
  const reportDays = [today, ...(previousDay ? [previousDay] : [])].filter((day) =>
    hasRecords(day.totals),
  );

  return (
    <ListCard>
      {reportDays.map(({ date, totals }) => (
        <ListRow
          key={date}
          icon="document-text-outline"
          title={
            date === today.date
              ? t('home.todaysReport')
              : formatter.formatRelativeDate(date, today.date)
          }
          subtitle={joinDetails(
            formatter.formatDistance(totals.distanceKm),
            formatHours(totals.workingTimeMs),
          )}
          value={formatter.formatSignedMoney(totals.netCents)}
          valueColor={getNetColor(totals.netCents)}
          onPress={() => navigation.navigate('DailyReport', { date })}
        />
      ))}
      {mostUrgent && limit && limit.urgency !== 'ok' && (
        <ListRow
          icon={getItemIcon(mostUrgent.item.id)}
          iconColor={URGENCY_COLORS[limit.urgency]}
          title={t('home.service', { name: mostUrgent.item.name })}
          subtitle={describeLimit(limit, formatter)}
          onPress={() => navigation.navigate('MaintenanceItem', { itemId: mostUrgent.item.id })}
        />
      )}
    </ListCard>
  );
}
