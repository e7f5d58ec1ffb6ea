import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { useScreenQuery } from '@/db/query-hooks';
import { useFormatter } from '@/i18n/formatter-context';
import { getWeekRange, type IsoDate } from '@/lib/dates';

import { CALENDAR_TABLES, loadCalendarDays } from '../calendar-month';
import { DayGrid } from './DayGrid';
import { DaySheet } from './DaySheet';

export function WeekStrip({ date }: { date: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const range = getWeekRange(date, useFormatter().locale.firstWeekday);
  const [openDate, setOpenDate] = useState<IsoDate | null>(null);
  const { data: days = [] } = useScreenQuery({
    key: ['week', range.startDate],
    tables: CALENDAR_TABLES,
    load: (reader) => loadCalendarDays(reader, range),
  });
  const openDay = days.find((day) => day.date === openDate);
  return (
    <Section title={t('schedule.thisWeek')}>
      <DayGrid days={days} onPressDay={setOpenDate} />
      {openDay && <DaySheet key={openDay.date} day={openDay} onClose={() => setOpenDate(null)} />}
    </Section>
  );
}
