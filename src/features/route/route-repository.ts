import { and, asc, count, desc, eq, gte, lte, type SQL } from 'drizzle-orm';

import type { Reader, Transaction } from '@/db/database';
import { defineLocalValue } from '@/db/local-values';
import { saveRecord } from '@/db/records';
import { saveRoutePoints } from '@/db/route-points';
import { routePoints, type Workday, workdays } from '@/db/schema';
import { DAY_MS } from '@/lib/dates';
import type { LocationFix } from '@/services/location';

import { EMPTY_MEASUREMENT, type Measurement, measurePoint } from './distance';
import { selectFixesToStore } from './fix-filter';

/** The reducer state of the workday being recorded, so that a new fix reads no earlier points. */
const measurementCache = defineLocalValue<{ cacheKey: string; measurement: Measurement }>(
  'route-measurement',
);

const FIX_COLUMNS = {
  recordedAt: routePoints.recordedAt,
  lat: routePoints.lat,
  lng: routePoints.lng,
  accuracyM: routePoints.accuracyM,
  speedMps: routePoints.speedMps,
};

/** Returns the points within the workday's time span that were recorded after `afterTime`. */
export function loadRoutePoints(
  reader: Reader,
  workday: Pick<Workday, 'id' | 'startedAt' | 'endedAt'>,
  afterTime = 0,
): Promise<LocationFix[]> {
  return reader.sql
    .select(FIX_COLUMNS)
    .from(routePoints)
    .where(
      and(
        eq(routePoints.workdayId, workday.id),
        gte(routePoints.recordedAt, Math.max(workday.startedAt, afterTime + 1)),
        workday.endedAt === null ? undefined : lte(routePoints.recordedAt, workday.endedAt),
      ),
    )
    .orderBy(routePoints.recordedAt);
}

export function findFirstPoint(reader: Reader, workdayId: string): Promise<LocationFix | null> {
  return findEndPoint(reader, workdayId, asc(routePoints.recordedAt));
}

export function findLastPoint(reader: Reader, workdayId: string): Promise<LocationFix | null> {
  return findEndPoint(reader, workdayId, desc(routePoints.recordedAt));
}

async function findEndPoint(
  reader: Reader,
  workdayId: string,
  ordering: SQL,
): Promise<LocationFix | null> {
  const [point] = await reader.sql
    .select(FIX_COLUMNS)
    .from(routePoints)
    .where(eq(routePoints.workdayId, workdayId))
    .orderBy(ordering)
    .limit(1);
  return point ?? null;
}

export async function countRoutePoints(reader: Reader, workdayId: string): Promise<number> {
  const [row] = await reader.sql
    .select({ pointCount: count() })
    .from(routePoints)
    .where(eq(routePoints.workdayId, workdayId));
  return row?.pointCount ?? 0;
}

/** Returns `workday` with its distance recomputed, or null if this phone lacks some of its points. */
export async function remeasureWorkday(reader: Reader, workday: Workday): Promise<Workday | null> {
  const routePointCount = await countRoutePoints(reader, workday.id);
  if (routePointCount < workday.routePointCount) return null;
  return applyMeasurement(workday, await measureRoute(reader, workday), routePointCount);
}

/**
 * Stores `fixes` in the workday that `deviceId` records, and updates its distance. Fixes that
 * arrive after Finish still count if they precede the end. Returns whether that workday is active.
 */
export async function recordFixes(
  transaction: Transaction,
  deviceId: string,
  fixes: LocationFix[],
): Promise<boolean> {
  const workday = await findRecordedWorkday(transaction, deviceId);
  if (!workday) return false;

  // A fix stamped far in the future would block every later one.
  const latestTime = workday.endedAt ?? transaction.currentTime + DAY_MS;
  const newFixes = selectFixesToStore(
    fixes.filter(({ recordedAt }) => recordedAt >= workday.startedAt && recordedAt <= latestTime),
    await findLastPoint(transaction, workday.id),
  );
  if (newFixes.length > 0) await appendPoints(transaction, workday, newFixes);
  return workday.state === 'active';
}

async function findRecordedWorkday(reader: Reader, deviceId: string): Promise<Workday | undefined> {
  const [workday] = await reader.sql
    .select()
    .from(workdays)
    .where(and(eq(workdays.deviceId, deviceId), eq(workdays.routeEnabled, true)))
    .orderBy(desc(workdays.startedAt))
    .limit(1);
  return workday;
}

async function appendPoints(
  transaction: Transaction,
  workday: Workday,
  fixes: LocationFix[],
): Promise<void> {
  const cache = await measurementCache.load(transaction);
  const previousMeasurement =
    cache?.cacheKey === getCacheKey(workday)
      ? cache.measurement
      : await measureRoute(transaction, workday);
  const measurement = fixes.reduce(measurePoint, previousMeasurement);
  const updatedWorkday = applyMeasurement(
    workday,
    measurement,
    workday.routePointCount + fixes.length,
  );

  await saveRoutePoints(
    transaction,
    fixes.map((fix) => ({ ...fix, workdayId: workday.id })),
  );
  await saveRecord(transaction, 'workday', updatedWorkday);
  await measurementCache.save(transaction, { cacheKey: getCacheKey(updatedWorkday), measurement });
}

async function measureRoute(reader: Reader, workday: Workday): Promise<Measurement> {
  return (await loadRoutePoints(reader, workday)).reduce(measurePoint, EMPTY_MEASUREMENT);
}

function applyMeasurement(
  workday: Workday,
  measurement: Measurement,
  routePointCount: number,
): Workday {
  const gpsDistanceKm = measurement.distanceM / 1000;
  const distanceKm = workday.distanceSource === 'manual' ? workday.distanceKm : gpsDistanceKm;
  return { ...workday, routePointCount, gpsDistanceKm, distanceKm };
}

function getCacheKey({ id, startedAt, endedAt, routePointCount }: Workday): string {
  return [id, startedAt, endedAt, routePointCount].join(':');
}
