import { HOUR_MS, MINUTE_MS } from '@/lib/dates';
import { convertKmToUnit, type DistanceUnit } from '@/lib/units';

export const EMPTY_TOTALS = {
  incomeCents: 0,
  expenseCents: 0,
  netCents: 0,
  entryCount: 0,
  distanceKm: 0,
  workingTimeMs: 0,
  workedDayCount: 0,
  tripCount: 0,
};

export type Totals = typeof EMPTY_TOTALS;

const TOTALS_KEYS = Object.keys(EMPTY_TOTALS) as (keyof Totals)[];
/** Below these denominators a rate is meaningless, and none is shown. */
const MIN_RATE_TIME_MS = 10 * MINUTE_MS;
const MIN_RATE_DISTANCE_KM = 1;

export function sumTotals(parts: Iterable<Totals>): Totals {
  const sum = { ...EMPTY_TOTALS };
  for (const part of parts) {
    for (const key of TOTALS_KEYS) sum[key] += part[key];
  }
  return sum;
}

export function hasRecords(totals: Totals): boolean {
  return totals.entryCount + totals.workedDayCount + totals.tripCount > 0;
}

export function computeNetPerHour({ netCents, workingTimeMs }: Totals): number | null {
  return workingTimeMs < MIN_RATE_TIME_MS ? null : netCents / (workingTimeMs / HOUR_MS);
}

export function computeNetPerDistance(totals: Totals, unit: DistanceUnit): number | null {
  const { netCents, distanceKm } = totals;
  return distanceKm < MIN_RATE_DISTANCE_KM ? null : netCents / convertKmToUnit(distanceKm, unit);
}
