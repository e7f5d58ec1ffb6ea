import { and, count, desc, eq, inArray } from 'drizzle-orm';

import { unwrapResponse, withTimeout } from '@/api/client';
import type { Reader, Transaction } from '@/db/database';
import { findRecord } from '@/db/records';
import { pendingRoutes, type RoutePoint, routePoints, workdays } from '@/db/schema';
import { countRoutePoints, findFirstPoint, findLastPoint } from '@/features/route/route-repository';

import { fetchFirstPointTime } from './route-repair';
import type { SyncContext } from './sync-context';
import { convertWireDataToPoint } from './wire-records';

/** Small enough that a screen's read does not wait noticeably behind one page's transaction. */
const PAGE_SIZE = 2000;

/** Returns the workdays whose route is incomplete, newest first, optionally only of `workdayIds`. */
export async function loadPendingRouteIds(
  reader: Reader,
  workdayIds?: string[],
): Promise<string[]> {
  const rows = await reader.sql
    .select({ id: workdays.id })
    .from(pendingRoutes)
    .crossJoin(workdays)
    .where(
      and(
        eq(workdays.id, pendingRoutes.workdayId),
        workdayIds && inArray(pendingRoutes.workdayId, workdayIds),
      ),
    )
    .orderBy(desc(workdays.startedAt));
  return rows.map((row) => row.id);
}

export async function countPendingRoutes(reader: Reader): Promise<number> {
  const [row] = await reader.sql.select({ routeCount: count() }).from(pendingRoutes);
  return row?.routeCount ?? 0;
}

/** Downloads the points that follow the last local one. The route stays pending if some are missing. */
export async function downloadRoute(context: SyncContext, workdayId: string): Promise<void> {
  const { api, database } = context;
  let since = await findResumeCursor(context, workdayId);
  let hasMore = true;
  while (hasMore) {
    const query = { workdayId, since, limit: PAGE_SIZE };
    const page = unwrapResponse(
      await api.GET('/sync/pull', { params: { query }, ...withTimeout() }),
    );
    const points = page.records.flatMap((record) =>
      record.table === 'route_point' && record.data ? [convertWireDataToPoint(record.data)] : [],
    );
    await database.write((transaction) => insertPulledPoints(transaction, workdayId, points));
    since = page.nextCursor;
    hasMore = page.hasMore;
  }
}

/** Returns the time of the last local point, or null if the download must start from the first. */
async function findResumeCursor(
  { api, database }: SyncContext,
  workdayId: string,
): Promise<string | null> {
  const firstPoint = await database.read((reader) => findFirstPoint(reader, workdayId));
  const lastPoint = await database.read((reader) => findLastPoint(reader, workdayId));
  if (!firstPoint || !lastPoint) return null;
  const isStartMissing = (await fetchFirstPointTime(api, workdayId)) < firstPoint.recordedAt;
  return isStartMissing ? null : new Date(lastPoint.recordedAt).toISOString();
}

async function insertPulledPoints(
  transaction: Transaction,
  workdayId: string,
  points: RoutePoint[],
): Promise<void> {
  // The driver may have deleted the workday during the request.
  const workday = await findRecord(transaction, 'workday', workdayId);
  if (!workday) return;

  if (points.length > 0) {
    await transaction.sql.insert(routePoints).values(points).onConflictDoNothing();
    transaction.changedTables.add('route_point');
  }
  if ((await countRoutePoints(transaction, workdayId)) >= workday.routePointCount) {
    await transaction.sql.delete(pendingRoutes).where(eq(pendingRoutes.workdayId, workdayId));
    transaction.changedTables.add('pending_route');
  }
}
