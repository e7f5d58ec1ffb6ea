import type { Reader } from '@/db/database';
import type { CargoTrip, Vehicle, Workday } from '@/db/schema';
import { loadTrips } from '@/features/cargo/trip-queries';
import { loadVehicle } from '@/features/maintenance/odometer';
import { type EntryListItem, loadEntries } from '@/features/money/entry-repository';
import { type CalendarDay, loadCalendarDays } from '@/features/schedule/calendar-month';
import { hasRecords, sumTotals, type Totals } from '@/features/totals/totals';
import { type CategoryTotal, loadCategoryTotals } from '@/features/totals/totals-repository';
import { loadWorkdays } from '@/features/workday/workday-repository';
import { groupBy } from '@/lib/collections';
import { type DateRange, getLocalDate } from '@/lib/dates';

export interface ExportDay extends CalendarDay {
  workdays: Workday[];
}

export interface ExportData {
  range: DateRange;
  createdAt: number;
  vehicle: Vehicle;
  /** Every date of the range, except future dates without records. */
  days: ExportDay[];
  totals: Totals;
  categoryTotals: CategoryTotal[];
  trips: CargoTrip[];
  entries: EntryListItem[];
}

export async function loadExportData(reader: Reader, range: DateRange): Promise<ExportData> {
  const today = getLocalDate(reader.currentTime);
  const workdaysByDate = groupBy(await loadWorkdays(reader, range), (workday) => workday.date);
  const days = (await loadCalendarDays(reader, range))
    .filter((day) => day.date <= today || hasRecords(day.totals))
    .map((day) => ({ ...day, workdays: workdaysByDate.get(day.date) ?? [] }));
  return {
    range,
    createdAt: reader.currentTime,
    vehicle: await loadVehicle(reader),
    days,
    totals: sumTotals(days.map((day) => day.totals)),
    categoryTotals: await loadCategoryTotals(reader, range),
    trips: await loadTrips(reader, range),
    entries: await loadEntries(reader, range),
  };
}

export function hasTypedDistance(day: ExportDay): boolean {
  return day.workdays.some((workday) => workday.distanceSource === 'manual');
}
