import type { Reader } from '@/db/database';
import type { Workday } from '@/db/schema';
import { EMPTY_MEASUREMENT, measurePoint } from '@/features/route/distance';
import { loadRoutePoints } from '@/features/route/route-repository';
import { DAY_MS, MINUTE_MS } from '@/lib/dates';

const MIN_PARKED_DURATION_MS = 10 * MINUTE_MS;

/** An active workday that the driver should be asked to finish. */
export interface UnfinishedWorkday {
  workday: Workday;
  reason: 'olderThanOneDay' | 'newerWorkdayActive' | 'recordedElsewhere';
  /** No suggested end is later than this. */
  latestEndTime: number;
}

export interface SuggestedEndTimes {
  lastPointTime: number | null;
  /** When the vehicle last moved, if recording went on well past that. */
  lastMovementTime: number | null;
}

/** `activeWorkdays` is newest first. `openedAt` is when the app came to the foreground. */
export function findUnfinishedWorkday(
  activeWorkdays: Workday[],
  openedAt: number,
): UnfinishedWorkday | null {
  const [newestWorkday, olderWorkday] = activeWorkdays;
  if (!newestWorkday) return null;
  if (olderWorkday) {
    const latestEndTime = newestWorkday.startedAt;
    return { workday: olderWorkday, reason: 'newerWorkdayActive', latestEndTime };
  }
  // Recording resumes when the app opens, and those new points must not move the suggested end.
  return openedAt - newestWorkday.startedAt > DAY_MS
    ? { workday: newestWorkday, reason: 'olderThanOneDay', latestEndTime: openedAt - 1 }
    : null;
}

export async function suggestEndTimes(
  reader: Reader,
  { workday, latestEndTime }: UnfinishedWorkday,
): Promise<SuggestedEndTimes> {
  const points = await loadRoutePoints(reader, { ...workday, endedAt: latestEndTime });
  const lastPointTime = points.at(-1)?.recordedAt ?? null;
  const { anchor, distanceM } = points.reduce(measurePoint, EMPTY_MEASUREMENT);
  const wasParked =
    anchor !== null &&
    lastPointTime !== null &&
    distanceM > 0 &&
    lastPointTime - anchor.recordedAt >= MIN_PARKED_DURATION_MS;
  return { lastPointTime, lastMovementTime: wasParked ? anchor.recordedAt : null };
}
