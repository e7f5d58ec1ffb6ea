import { between, desc, eq, lt } from 'drizzle-orm';

import type { Reader, Transaction } from '@/db/database';
import { deleteRecord, findRecord, saveRecord } from '@/db/records';
import { deleteRoutePoints } from '@/db/route-points';
import { type Workday, workdays } from '@/db/schema';
import { findLastPoint, remeasureWorkday } from '@/features/route/route-repository';
import { type DateRange, getLocalDate, type IsoDate } from '@/lib/dates';

import { moveTripsToWorkdayDate, relinkTrips } from './trip-links';

/** Returns the newest first. There is more than one only after two phones started offline. */
export function loadActiveWorkdays(reader: Reader): Promise<Workday[]> {
  return reader.sql
    .select()
    .from(workdays)
    .where(eq(workdays.state, 'active'))
    .orderBy(desc(workdays.startedAt));
}

export function loadWorkdays(reader: Reader, range: DateRange): Promise<Workday[]> {
  return reader.sql
    .select()
    .from(workdays)
    .where(between(workdays.date, range.startDate, range.endDate))
    .orderBy(workdays.date, workdays.startedAt);
}

/** Returns the active workday's date, so that a night shift's records stay together, or today. */
export async function getCurrentWorkDate(reader: Reader): Promise<IsoDate> {
  const [activeWorkday] = await loadActiveWorkdays(reader);
  return activeWorkday?.date ?? getLocalDate(reader.currentTime);
}

export async function findPreviousWorkDate(reader: Reader, date: IsoDate): Promise<IsoDate | null> {
  const [workday] = await reader.sql
    .select({ date: workdays.date })
    .from(workdays)
    .where(lt(workdays.date, date))
    .orderBy(desc(workdays.date))
    .limit(1);
  return workday?.date ?? null;
}

export function createWorkday(id: string, deviceId: string, startedAt: number): Workday {
  return {
    id,
    deviceId,
    date: getLocalDate(startedAt),
    state: 'active',
    startedAt,
    endedAt: null,
    distanceKm: 0,
    distanceSource: 'gps',
    gpsDistanceKm: 0,
    routeEnabled: false,
    routePointCount: 0,
  };
}

export async function saveWorkday(transaction: Transaction, workday: Workday): Promise<void> {
  const wasFinished = (await findRecord(transaction, 'workday', workday.id))?.state === 'finished';
  await saveRecord(transaction, 'workday', workday);
  if (workday.state === 'finished' && !wasFinished)
    await moveTripsToWorkdayDate(transaction, workday);
  await relinkTrips(transaction, workday);
}

/** Starts a workday now, unless one is already active. Returns the active workday. */
export async function startWorkday(
  transaction: Transaction,
  { id, deviceId, routeEnabled }: Pick<Workday, 'id' | 'deviceId' | 'routeEnabled'>,
): Promise<Workday> {
  const [activeWorkday] = await loadActiveWorkdays(transaction);
  if (activeWorkday) return activeWorkday;
  const workday = { ...createWorkday(id, deviceId, transaction.currentTime), routeEnabled };
  await saveWorkday(transaction, workday);
  return workday;
}

export async function enableRoute(transaction: Transaction, workdayId: string): Promise<void> {
  const workday = await findRecord(transaction, 'workday', workdayId);
  if (workday) await saveRecord(transaction, 'workday', { ...workday, routeEnabled: true });
}

/** Finishes the workday at `endedAt`, which defaults to now. Does nothing unless it is active. */
export async function finishWorkday(
  transaction: Transaction,
  { workdayId, endedAt = transaction.currentTime }: { workdayId: string; endedAt?: number },
): Promise<void> {
  const activeWorkday = await findRecord(transaction, 'workday', workdayId);
  if (activeWorkday?.state !== 'active') return;

  const workday: Workday = {
    ...activeWorkday,
    state: 'finished',
    // The phone's clock may have been set back since Start.
    endedAt: Math.max(endedAt, activeWorkday.startedAt),
  };
  const lastPoint = await findLastPoint(transaction, workdayId);
  const hasPointsAfterEnd = lastPoint !== null && lastPoint.recordedAt > endedAt;
  const remeasuredWorkday = hasPointsAfterEnd ? await remeasureWorkday(transaction, workday) : null;
  await saveWorkday(transaction, remeasuredWorkday ?? workday);
}

export async function deleteWorkday(transaction: Transaction, workday: Workday): Promise<void> {
  await deleteRecord(transaction, 'workday', workday.id);
  await deleteRoutePoints(transaction, workday.id);
  await relinkTrips(transaction, workday);
}
