import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/layout';
import { GroupLabel, Section } from '@/components/ui/Section';
import { useDatabaseQuery } from '@/db/query-hooks';
import type { ShiftType } from '@/db/schema';
import { useFormatter } from '@/i18n/formatter-context';
import { groupBy } from '@/lib/collections';
import { addToDate, getMonthStart, type IsoDate } from '@/lib/dates';
import { useToday } from '@/services/time-hooks';

import { resolveScheduleDays } from '../schedule';
import { loadCyclesAfter, loadScheduleDays, SCHEDULE_TABLES } from '../schedule-repository';
import { DayGrid } from './DayGrid';

const PREVIEW_DAY_COUNT = 60;

/** Shows what saving the cycle would give, manual days included. */
export function CyclePreview({
  startDate,
  pattern,
}: {
  startDate: IsoDate;
  pattern: ShiftType[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  // A cycle that began before this month is previewed from today.
  const firstDate = startDate < getMonthStart(today) ? today : startDate;
  const range = {
    startDate: firstDate,
    endDate: addToDate(firstDate, { days: PREVIEW_DAY_COUNT - 1 }),
  };
  const { data } = useDatabaseQuery({
    key: ['cycle-preview', startDate, firstDate],
    tables: SCHEDULE_TABLES,
    load: async (reader) => ({
      scheduleDays: await loadScheduleDays(reader, range),
      laterCycles: await loadCyclesAfter(reader, startDate),
    }),
    keepsPreviousData: true,
  });
  if (!data) return null;

  const days = resolveScheduleDays(
    range,
    [{ startDate, endDate: null, pattern }],
    data.scheduleDays,
  );
  const [laterCycle] = data.laterCycles;
  return (
    <Section title={t('cycle.preview', { dayCount: PREVIEW_DAY_COUNT })}>
      {laterCycle && (
        <Banner
          tone="warning"
          message={t('cycle.replacesLaterCycle', {
            date: formatDate(laterCycle.startDate, 'medium'),
          })}
        />
      )}
      {[...groupBy(days, (day) => getMonthStart(day.date))].map(([month, monthDays]) => (
        <Column key={month} gap="xs">
          <GroupLabel title={formatDate(month, 'monthYear')} />
          <DayGrid days={monthDays} />
        </Column>
      ))}
    </Section>
  );
}
