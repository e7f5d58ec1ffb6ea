import type { ScheduleDay, ShiftCycle, ShiftType } from '@/db/schema';
import { countDaysBetween, type DateRange, type IsoDate, listDates } from '@/lib/dates';

export const MAX_PATTERN_LENGTH = 28;

export type Cycle = Omit<ShiftCycle, 'id'>;

export interface ResolvedDay {
  date: IsoDate;
  /** The manual type if there is one, else the cycle's. Null if neither exists. */
  type: ShiftType | null;
  cycleType: ShiftType | null;
  isManual: boolean;
}

/** Computes each date's shift from the latest cycle that starts on or before it and the manual days. */
export function resolveScheduleDays(
  range: DateRange,
  cycles: Cycle[],
  scheduleDays: ScheduleDay[],
): ResolvedDay[] {
  const latestFirstCycles = [...cycles].sort((a, b) => (a.startDate < b.startDate ? 1 : -1));
  const manualTypes = new Map(
    scheduleDays.filter((day) => day.source === 'manual').map((day) => [day.date, day.type]),
  );
  return listDates(range).map((date) => {
    const cycle = latestFirstCycles.find(({ startDate }) => startDate <= date);
    const cycleType = cycle ? getCycleType(cycle, date) : null;
    const manualType = manualTypes.get(date);
    return { date, type: manualType ?? cycleType, cycleType, isManual: manualType !== undefined };
  });
}

function getCycleType({ startDate, endDate, pattern }: Cycle, date: IsoDate): ShiftType | null {
  if (endDate !== null && date > endDate) return null;
  return pattern[countDaysBetween(startDate, date) % pattern.length] ?? null;
}
