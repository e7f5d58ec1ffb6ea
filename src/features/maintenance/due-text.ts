import type { MaintenanceItem } from '@/db/schema';
import { t } from '@/i18n';
import { type Formatter, joinDetails } from '@/i18n/formatter';

import type { DueStatus, Limit } from './due-status';

const MAX_DAY_COUNT_IN_DAYS = 90;
const AVERAGE_MONTH_DAY_COUNT = 30.44;

export const URGENCY_COLORS = { overdue: 'expense', dueSoon: 'warning', ok: 'accent' } as const;

/** "420 km overdue", "In 18 days" */
export function describeLimit({ kind, urgency, remaining }: Limit, formatter: Formatter): string {
  const magnitude = Math.abs(remaining);
  if (kind === 'date' && remaining === 0) return t('maintenance.dueToday');
  const amount =
    kind === 'date' ? describeDayCount(magnitude) : formatter.formatWholeDistance(magnitude);
  return t(urgency === 'overdue' ? 'maintenance.overdueBy' : 'maintenance.dueIn', { amount });
}

/** The due distance and due date, with the one that comes first in front. */
export function describeDuePoints(
  { dueDate, dueOdometerKm, leadingLimit }: DueStatus,
  formatter: Formatter,
): string {
  const date = dueDate && formatter.formatDate(dueDate, 'medium');
  const distance = dueOdometerKm !== null && formatter.formatWholeDistance(dueOdometerKm);
  return leadingLimit.kind === 'date' ? joinDetails(date, distance) : joinDetails(distance, date);
}

/** "Every 10,000 km or 12 months" */
export function describeInterval(
  { intervalKm, intervalMonths }: MaintenanceItem,
  formatter: Formatter,
): string {
  const distance = intervalKm && formatter.formatWholeDistance(intervalKm);
  const time = intervalMonths && t('maintenance.months', { count: intervalMonths });
  return distance && time
    ? t('maintenance.everyBoth', { distance, time })
    : t('maintenance.every', { interval: distance || time });
}

function describeDayCount(dayCount: number): string {
  return dayCount <= MAX_DAY_COUNT_IN_DAYS
    ? t('maintenance.days', { count: dayCount })
    : t('maintenance.months', { count: Math.round(dayCount / AVERAGE_MONTH_DAY_COUNT) });
}
