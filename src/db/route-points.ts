import { and, between, eq, sql } from 'drizzle-orm';

import { splitIntoChunks } from '@/lib/collections';

import type { Transaction } from './database';
import { pendingRoutes, type RoutePoint, routePoints, syncStates } from './schema';

/** Keeps a multi-row insert below SQLite's limit of 32,766 bound variables. */
const INSERT_CHUNK_SIZE = 1000;

/** Returns the point's sync id. Within a workday, ids sort in time order. */
export function getRoutePointId(point: Pick<RoutePoint, 'workdayId' | 'recordedAt'>): string {
  return `${point.workdayId}:${point.recordedAt}`;
}

/** Inserts new points and marks them for sync. Points are immutable. */
export async function saveRoutePoints(
  transaction: Transaction,
  points: RoutePoint[],
): Promise<void> {
  for (const chunk of splitIntoChunks(points, INSERT_CHUNK_SIZE)) {
    await transaction.sql.insert(routePoints).values(chunk);
    await transaction.sql.insert(syncStates).values(
      chunk.map((point) => ({
        table: 'route_point',
        recordId: getRoutePointId(point),
        updatedAt: point.recordedAt,
        dirty: true,
      })),
    );
  }
  transaction.changedTables.add('route_point').add('sync_state');
  transaction.dirtyTables.add('route_point');
}

/** Marks stored points for another push: those of `workdayId`, or all of them. */
export async function markRoutePointsDirty(
  transaction: Transaction,
  workdayId?: string,
): Promise<void> {
  // The id expression mirrors `getRoutePointId`.
  await transaction.sql.run(sql`
    insert or ignore into sync_state (table_name, record_id, updated_at, dirty)
    select 'route_point', workday_id || ':' || recorded_at, recorded_at, 1 from route_point
    where ${workdayId === undefined ? sql`1` : sql`workday_id = ${workdayId}`}`);
  transaction.changedTables.add('sync_state');
}

/** Points have no tombstones: the workday's tombstone deletes them everywhere. */
export async function deleteRoutePoints(
  transaction: Transaction,
  workdayId: string,
): Promise<void> {
  await transaction.sql.delete(routePoints).where(eq(routePoints.workdayId, workdayId));
  await transaction.sql.delete(syncStates).where(
    and(
      eq(syncStates.table, 'route_point'),
      // ';' follows ':' in ASCII, so this range is every id with the prefix `${workdayId}:`.
      between(syncStates.recordId, `${workdayId}:`, `${workdayId};`),
    ),
  );
  await transaction.sql.delete(pendingRoutes).where(eq(pendingRoutes.workdayId, workdayId));
  transaction.changedTables.add('route_point').add('sync_state').add('pending_route');
}
