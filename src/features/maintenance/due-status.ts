import type { MaintenanceItem, MaintenanceRecord } from '@/db/schema';
import { addToDate, countDaysBetween, type IsoDate } from '@/lib/dates';

/** An item is due soon within 30 days of its date, or in the last quarter of a shorter interval. */
const DUE_SOON_DAY_COUNT = 30;
const DUE_SOON_TIME_FRACTION = 0.75;
/** By distance, it is due soon in the last tenth of its interval, or within a week's driving. */
const DUE_SOON_DISTANCE_FRACTION = 0.9;
const DUE_SOON_DRIVING_DAY_COUNT = 7;

const URGENCY_ORDER = ['overdue', 'dueSoon', 'ok'] as const;

export type Urgency = (typeof URGENCY_ORDER)[number];

export interface Limit {
  kind: 'date' | 'distance';
  urgency: Urgency;
  /** Days or kilometres until the limit. Negative once it has passed. */
  remaining: number;
  /** Days until the limit at the recent daily distance. Null for a distance with no recent driving. */
  expectedDayCount: number | null;
  /** The used part of the interval. Above 1 once the limit has passed. */
  usedFraction: number;
}

export interface DueStatus {
  dueDate: IsoDate | null;
  dueOdometerKm: number | null;
  /** The limit that is reached first. */
  leadingLimit: Limit;
}

export interface DrivingContext {
  today: IsoDate;
  odometerKm: number;
  dailyDistanceKm: number;
}

/** Returns null for an item without an interval. */
export function computeDueStatus(
  { intervalKm, intervalMonths }: Pick<MaintenanceItem, 'intervalKm' | 'intervalMonths'>,
  lastRecord: Pick<MaintenanceRecord, 'date' | 'odometerKm'>,
  context: DrivingContext,
): DueStatus | null {
  const dueDate = intervalMonths ? addToDate(lastRecord.date, { months: intervalMonths }) : null;
  const limits: Limit[] = [];
  if (dueDate) limits.push(computeDateLimit(lastRecord.date, dueDate, context.today));
  if (intervalKm) limits.push(computeDistanceLimit(lastRecord.odometerKm, intervalKm, context));

  const [leadingLimit] = limits.sort(compareLimits);
  const dueOdometerKm = intervalKm ? lastRecord.odometerKm + intervalKm : null;
  return leadingLimit ? { dueDate, dueOdometerKm, leadingLimit } : null;
}

/** Sorts the most urgent limit first. */
export function compareLimits(a: Limit, b: Limit): number {
  const urgencyOrder = URGENCY_ORDER.indexOf(a.urgency) - URGENCY_ORDER.indexOf(b.urgency);
  if (urgencyOrder !== 0) return urgencyOrder;
  return a.expectedDayCount !== null && b.expectedDayCount !== null
    ? a.expectedDayCount - b.expectedDayCount
    : b.usedFraction - a.usedFraction;
}

function computeDateLimit(serviceDate: IsoDate, dueDate: IsoDate, today: IsoDate): Limit {
  const remaining = countDaysBetween(today, dueDate);
  const usedFraction = 1 - remaining / countDaysBetween(serviceDate, dueDate);
  const isDueSoon = remaining <= DUE_SOON_DAY_COUNT && usedFraction >= DUE_SOON_TIME_FRACTION;
  const urgency = getUrgency(remaining, isDueSoon);
  return { kind: 'date', urgency, remaining, expectedDayCount: remaining, usedFraction };
}

function computeDistanceLimit(
  serviceOdometerKm: number,
  intervalKm: number,
  { odometerKm, dailyDistanceKm }: DrivingContext,
): Limit {
  const remaining = serviceOdometerKm + intervalKm - odometerKm;
  const usedFraction = 1 - remaining / intervalKm;
  const isDueSoon =
    usedFraction >= DUE_SOON_DISTANCE_FRACTION ||
    remaining <= dailyDistanceKm * DUE_SOON_DRIVING_DAY_COUNT;
  return {
    kind: 'distance',
    urgency: getUrgency(Math.round(remaining), isDueSoon),
    remaining,
    expectedDayCount: dailyDistanceKm > 0 ? remaining / dailyDistanceKm : null,
    usedFraction,
  };
}

function getUrgency(remaining: number, isDueSoon: boolean): Urgency {
  if (remaining < 0) return 'overdue';
  return isDueSoon ? 'dueSoon' : 'ok';
}
