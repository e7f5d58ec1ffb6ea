import { and, desc, lt, ne } from 'drizzle-orm';

import type { Reader, Transaction } from '@/db/database';
import { findRecord } from '@/db/records';
import { type Workday, workdays } from '@/db/schema';
import { remeasureWorkday } from '@/features/route/route-repository';
import { getLocalDate, truncateToMinute } from '@/lib/dates';

import { createWorkday, saveWorkday } from './workday-repository';

export interface WorkdayEdit {
  id: string;
  /** The editing phone. It is stored only in a new workday. */
  deviceId: string;
  startedAt: number;
  /** Null keeps an active workday active. */
  endedAt: number | null;
  /** Null selects the GPS distance. */
  manualDistanceKm: number | null;
}

export type WorkdayEditError =
  | { reason: 'endBeforeStart' | 'startInFuture' | 'endInFuture' | 'routeIncomplete' }
  | { reason: 'overlap'; otherWorkday: Workday };

/** Updates or adds a workday. Returns the rule that the edit breaks, in which case nothing is saved. */
export async function applyWorkdayEdit(
  transaction: Transaction,
  edit: WorkdayEdit,
): Promise<WorkdayEditError | null> {
  const { id, startedAt, manualDistanceKm } = edit;
  const savedWorkday =
    (await findRecord(transaction, 'workday', id)) ?? createWorkday(id, edit.deviceId, startedAt);
  // The workday may have been finished on another phone while the form was open.
  const endedAt = edit.endedAt ?? savedWorkday.endedAt;
  const hasNewStartDate = getLocalDate(startedAt) !== getLocalDate(savedWorkday.startedAt);

  let workday: Workday = {
    ...savedWorkday,
    date: hasNewStartDate ? getLocalDate(startedAt) : savedWorkday.date,
    state: endedAt === null ? 'active' : 'finished',
    startedAt,
    endedAt,
    distanceSource: manualDistanceKm === null ? 'gps' : 'manual',
    distanceKm: manualDistanceKm ?? savedWorkday.gpsDistanceKm,
  };

  if (startedAt !== savedWorkday.startedAt || endedAt !== savedWorkday.endedAt) {
    const timeError = await findTimeError(transaction, workday);
    if (timeError) return timeError;
    const remeasuredWorkday = await remeasureWorkday(transaction, workday);
    if (!remeasuredWorkday && manualDistanceKm === null) return { reason: 'routeIncomplete' };
    workday = remeasuredWorkday ?? workday;
  }
  await saveWorkday(transaction, workday);
  return null;
}

async function findTimeError(reader: Reader, workday: Workday): Promise<WorkdayEditError | null> {
  const { currentTime } = reader;
  const endTime = workday.endedAt ?? currentTime;
  if (workday.startedAt > currentTime) return { reason: 'startInFuture' };
  if (endTime < workday.startedAt) return { reason: 'endBeforeStart' };
  if (endTime > currentTime) return { reason: 'endInFuture' };

  // Times are typed in whole minutes, so workdays that meet within one minute do not overlap.
  const [otherWorkday] = await reader.sql
    .select()
    .from(workdays)
    .where(and(lt(workdays.startedAt, truncateToMinute(endTime)), ne(workdays.id, workday.id)))
    .orderBy(desc(workdays.startedAt))
    .limit(1);
  const overlaps =
    otherWorkday && truncateToMinute(otherWorkday.endedAt ?? currentTime) > workday.startedAt;
  return overlaps ? { reason: 'overlap', otherWorkday } : null;
}
