import type { Reader } from '@/db/database';
import { EMPTY_TOTALS, sumTotals, type Totals } from '@/features/totals/totals';
import { loadDailyTotals, TOTALS_TABLES } from '@/features/totals/totals-repository';
import { type DateRange, getDayRange, getPeriodRange, type IsoDate } from '@/lib/dates';

import type { ResolvedDay } from './schedule';
import { hasSchedule, loadSchedule, SCHEDULE_TABLES } from './schedule-repository';

export const CALENDAR_TABLES = [...SCHEDULE_TABLES, ...TOTALS_TABLES];

export interface CalendarDay extends ResolvedDay {
  totals: Totals;
}

export interface CalendarMonth {
  startDate: IsoDate;
  days: CalendarDay[];
  totals: Totals;
  /** Whether any cycle or manual day exists, in any month. */
  hasSchedule: boolean;
}

export async function loadCalendarDays(reader: Reader, range: DateRange): Promise<CalendarDay[]> {
  const dailyTotals = await loadDailyTotals(reader, range);
  const days = await loadSchedule(reader, range);
  return days.map((day) => ({ ...day, totals: dailyTotals.get(day.date) ?? EMPTY_TOTALS }));
}

export async function loadCalendarDay(reader: Reader, date: IsoDate): Promise<CalendarDay> {
  const [day] = await loadCalendarDays(reader, getDayRange(date));
  if (!day) throw new Error(`Invalid date: ${date}`);
  return day;
}

export async function loadCalendarMonth(
  reader: Reader,
  startDate: IsoDate,
): Promise<CalendarMonth> {
  const days = await loadCalendarDays(reader, getPeriodRange(startDate, 'month'));
  const totals = sumTotals(days.map((day) => day.totals));
  return { startDate, days, totals, hasSchedule: await hasSchedule(reader) };
}
