import { t } from '@/i18n';
import type { Formatter } from '@/i18n/formatter';
import { getDayOfMonth } from '@/lib/dates';

import type { Bucket, Period } from './statistics';

const LABELLED_DAYS = [1, 5, 10, 15, 20, 25, 30];
const COMPACT_UNITS = [
  { name: 'billion', size: 1e9 },
  { name: 'million', size: 1e6 },
  { name: 'thousand', size: 1e3 },
] as const;

/** Returns zero, a round value and its double, which is at least `maxValue`. */
export function computeValueTicks(maxValue: number): [number, number, number] {
  const halfValue = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(halfValue));
  const step =
    ([1, 1.5, 2, 2.5, 3, 4, 5, 6, 8].find((factor) => factor * magnitude >= halfValue) ?? 10) *
    magnitude;
  return [0, step, step * 2];
}

/** "1.5k". Hermes has no compact notation. */
export function formatCompactNumber(value: number, formatter: Formatter): string {
  const unit = COMPACT_UNITS.find(({ size }) => value >= size);
  if (!unit) return formatter.formatNumber(value, 1);
  return t(`statistics.compact.${unit.name}`, {
    value: formatter.formatNumber(value / unit.size, 1),
  });
}

/** Returns the axis label of each bucket, or an empty string where a label would crowd the axis. */
export function listAxisLabels(buckets: Bucket[], period: Period, formatter: Formatter): string[] {
  return buckets.map(({ startDate }) => {
    if (period.unit === 'year') return formatter.formatDate(startDate, 'monthNarrow');
    const day = getDayOfMonth(startDate);
    return LABELLED_DAYS.includes(day) ? String(day) : '';
  });
}

export function describeBucket(
  { startDate }: Bucket,
  period: Period,
  formatter: Formatter,
): string {
  return formatter.formatDate(startDate, period.unit === 'year' ? 'monthYear' : 'weekdayDate');
}

export function findHighestBucket(buckets: Bucket[], getValue: (bucket: Bucket) => number): Bucket {
  return buckets.reduce((highest, bucket) =>
    getValue(bucket) > getValue(highest) ? bucket : highest,
  );
}
