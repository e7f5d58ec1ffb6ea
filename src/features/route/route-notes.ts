import { t } from '@/i18n';
import { formatDuration, type Formatter } from '@/i18n/formatter';
import { sumBy } from '@/lib/collections';

import type { DayRoute } from './day-route';
import { getDurationMs } from './route-analysis';

/** Returns a sentence for each way in which the GPS distance is estimated or incomplete. */
export function listRouteNotes(
  { gaps, unrecordedSpans }: DayRoute,
  formatter: Formatter,
): string[] {
  const notes = unrecordedSpans.map(({ startedAt, endedAt }) =>
    t('route.unrecorded', { times: formatter.formatTimeRange(startedAt, endedAt) }),
  );
  if (gaps.length === 0) return notes;
  const gapNote = t('route.gaps', {
    count: gaps.length,
    duration: formatDuration(sumBy(gaps, getDurationMs)),
    distance: formatter.formatDistance(sumBy(gaps, (gap) => gap.distanceM) / 1000),
  });
  return [gapNote, ...notes];
}
