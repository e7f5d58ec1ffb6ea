/** Reads and acknowledges the local changes that are waiting to be pushed. */
import { and, count, eq, inArray, isNotNull, isNull, ne, type SQL, sql } from 'drizzle-orm';

import type { ApiSchemas } from '@/api/client';
import type { Reader, Transaction } from '@/db/database';
import { getRoutePointId, markRoutePointsDirty } from '@/db/route-points';
import { type RoutePoint, routePoints, syncStates } from '@/db/schema';
import { RECORD_TABLES, type RecordTableName } from '@/db/tables';
import { groupBy } from '@/lib/collections';

import { convertRowToWireRecord, type WireRecord } from './wire-records';

/** The server accepts 1,000 records and 5 MB. 500 entries with the longest memo stay below that. */
const RECORD_BATCH_SIZE = 500;
const POINT_BATCH_SIZE = 1000;

// A literal, because SQLite does not use a partial index for a bound parameter.
const isDirty = sql`${syncStates.dirty} = 1`;
const isPushable = and(isDirty, isNull(syncStates.rejectionReason));
const isRejected = and(isDirty, isNotNull(syncStates.rejectionReason));
const isRoutePoint = eq(syncStates.table, 'route_point');

type SyncState = typeof syncStates.$inferSelect;

export interface OutboxCounts {
  /** Waiting changes other than route points. */
  recordCount: number;
  pointCount: number;
  rejectedCount: number;
}

export async function loadDirtyRecords(reader: Reader): Promise<WireRecord[]> {
  const states = await loadStates(
    reader,
    and(isPushable, ne(syncStates.table, 'route_point')),
    RECORD_BATCH_SIZE,
  );
  const records: WireRecord[] = [];
  for (const [tableName, tableStates] of groupBy(
    states,
    (state) => state.table as RecordTableName,
  )) {
    const table = RECORD_TABLES[tableName];
    const recordIds = tableStates.map((state) => state.recordId);
    const rows = await reader.sql.select().from(table).where(inArray(table.id, recordIds));
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    for (const { recordId, updatedAt } of tableStates) {
      records.push(
        convertRowToWireRecord(tableName, recordId, updatedAt, rowsById.get(recordId) ?? null),
      );
    }
  }
  return records;
}

/** Returns the oldest waiting points of one workday. */
export async function loadDirtyPoints(reader: Reader): Promise<WireRecord[]> {
  const states = await loadStates(reader, and(isPushable, isRoutePoint), POINT_BATCH_SIZE);
  const [firstState] = states;
  if (!firstState) return [];

  // A point's id starts with its workday's id, and its `updatedAt` equals its `recordedAt`.
  const workdayId = firstState.recordId.slice(0, firstState.recordId.lastIndexOf(':'));
  const times = states
    .filter((state) => state.recordId.startsWith(`${workdayId}:`))
    .map((state) => state.updatedAt);
  const points = await reader.sql
    .select()
    .from(routePoints)
    .where(and(eq(routePoints.workdayId, workdayId), inArray(routePoints.recordedAt, times)))
    .orderBy(routePoints.recordedAt);
  return points.map((point) =>
    convertRowToWireRecord('route_point', getRoutePointId(point), point.recordedAt, point),
  );
}

/** Marks each pushed record clean or rejected, unless it was edited during the push. */
export async function acknowledgePush(
  transaction: Transaction,
  records: WireRecord[],
  rejectedRecords: ApiSchemas['RejectedRecord'][],
): Promise<void> {
  const getKey = (record: { table: string; recordId: string }): string =>
    `${record.table} ${record.recordId}`;
  const reasons = new Map(rejectedRecords.map((record) => [getKey(record), record.reason]));
  const acceptedPointIds: string[] = [];

  for (const record of records) {
    const rejectionReason = reasons.get(getKey(record)) ?? null;
    if (record.table === 'route_point' && rejectionReason === null) {
      acceptedPointIds.push(record.recordId);
      continue;
    }
    await transaction.sql
      .update(syncStates)
      .set({ dirty: rejectionReason !== null, rejectionReason })
      .where(
        and(
          eq(syncStates.table, record.table),
          eq(syncStates.recordId, record.recordId),
          eq(syncStates.updatedAt, Date.parse(record.updatedAt)),
        ),
      );
  }
  await transaction.sql
    .delete(syncStates)
    .where(and(isRoutePoint, inArray(syncStates.recordId, acceptedPointIds)));
  transaction.changedTables.add('sync_state');
}

export async function countOutbox(reader: Reader): Promise<OutboxCounts> {
  const rows = await reader.sql
    .select({
      table: syncStates.table,
      dirtyCount: count(),
      rejectedCount: count(syncStates.rejectionReason),
    })
    .from(syncStates)
    .where(isDirty)
    .groupBy(syncStates.table);
  const counts = { recordCount: 0, pointCount: 0, rejectedCount: 0 };
  for (const { table, dirtyCount, rejectedCount } of rows) {
    counts[table === 'route_point' ? 'pointCount' : 'recordCount'] += dirtyCount - rejectedCount;
    counts.rejectedCount += rejectedCount;
  }
  return counts;
}

export function loadRejectedStates(reader: Reader, limit: number): Promise<SyncState[]> {
  return loadStates(reader, isRejected, limit);
}

/** Makes rejected records pushable again. */
export async function clearRejections(transaction: Transaction): Promise<void> {
  await transaction.sql.update(syncStates).set({ rejectionReason: null }).where(isRejected);
  transaction.changedTables.add('sync_state');
}

/** Marks every record for another push, with its version unchanged so that newer ones still win. */
export async function markEverythingDirty(transaction: Transaction): Promise<void> {
  await transaction.sql.update(syncStates).set({ dirty: true });
  await markRoutePointsDirty(transaction);
}

export async function isPointDirty(reader: Reader, point: RoutePoint): Promise<boolean> {
  const isPoint = and(isRoutePoint, eq(syncStates.recordId, getRoutePointId(point)));
  return (await loadStates(reader, isPoint, 1)).length > 0;
}

function loadStates(
  reader: Reader,
  condition: SQL | undefined,
  limit: number,
): Promise<SyncState[]> {
  return reader.sql
    .select()
    .from(syncStates)
    .where(condition)
    .orderBy(syncStates.table, syncStates.recordId)
    .limit(limit);
}
