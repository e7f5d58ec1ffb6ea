import type { Reader } from '@/db/database';
import type { Workday } from '@/db/schema';
import { type CalendarDay, loadCalendarDay } from '@/features/schedule/calendar-month';
import { loadActiveWorkdays } from '@/features/workday/workday-repository';
import type { IsoDate } from '@/lib/dates';

export interface HomeData {
  /** The active workday's date, which during a night shift is not today, or else today. */
  day: CalendarDay;
  /** Newest first. */
  activeWorkdays: Workday[];
}

export async function loadHomeData(reader: Reader, today: IsoDate): Promise<HomeData> {
  const activeWorkdays = await loadActiveWorkdays(reader);
  return { activeWorkdays, day: await loadCalendarDay(reader, activeWorkdays[0]?.date ?? today) };
}
