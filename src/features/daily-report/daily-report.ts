import type { Reader } from '@/db/database';
import type { CargoTrip, Workday } from '@/db/schema';
import { loadLoadedSpans, loadTrips } from '@/features/cargo/trip-queries';
import { type EntryListItem, loadEntries } from '@/features/money/entry-repository';
import type { DayRoute, DayRouteLoader } from '@/features/route/day-route';
import { computeDistanceShare } from '@/features/route/route-analysis';
import {
  CALENDAR_TABLES,
  type CalendarDay,
  loadCalendarDay,
} from '@/features/schedule/calendar-month';
import { loadPendingRouteIds } from '@/features/sync/route-download';
import { loadWorkdays } from '@/features/workday/workday-repository';
import { getDayRange, type IsoDate } from '@/lib/dates';

export const DAILY_REPORT_TABLES = [...CALENDAR_TABLES, 'route_point', 'pending_route'] as const;

export interface DailyReport extends CalendarDay {
  workdays: Workday[];
  trips: CargoTrip[];
  entries: EntryListItem[];
  route: DayRoute;
  /** The workdays whose route has not fully arrived from another phone. `route` omits them. */
  pendingWorkdayIds: string[];
  /** The fraction of the GPS distance driven with cargo. Null without a complete route or a trip. */
  loadedShare: number | null;
}

export async function loadDailyReport(
  reader: Reader,
  date: IsoDate,
  loadDayRoute: DayRouteLoader,
): Promise<DailyReport> {
  const range = getDayRange(date);
  const workdays = await loadWorkdays(reader, range);
  const pendingWorkdayIds = await loadPendingRouteIds(
    reader,
    workdays.map((workday) => workday.id),
  );
  const route = await loadDayRoute(
    reader,
    workdays.filter(({ id }) => !pendingWorkdayIds.includes(id)),
  );
  return {
    ...(await loadCalendarDay(reader, date)),
    workdays,
    trips: await loadTrips(reader, range),
    entries: await loadEntries(reader, range),
    route,
    pendingWorkdayIds,
    loadedShare: pendingWorkdayIds.length > 0 ? null : await loadLoadedShare(reader, route),
  };
}

async function loadLoadedShare(reader: Reader, { legs }: DayRoute): Promise<number | null> {
  const [firstLeg] = legs;
  const lastLeg = legs.at(-1);
  if (!firstLeg || !lastLeg) return null;
  const spans = await loadLoadedSpans(reader, {
    startedAt: firstLeg.startedAt,
    endedAt: lastLeg.endedAt,
  });
  return spans.length === 0 ? null : computeDistanceShare(legs, spans);
}
