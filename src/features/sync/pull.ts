import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { unwrapResponse, withTimeout } from '@/api/client';
import type { Transaction } from '@/db/database';
import { defineLocalValue } from '@/db/local-values';
import { findRecord, saveRecord } from '@/db/records';
import { deleteRoutePoints } from '@/db/route-points';
import { pendingRoutes, syncStates } from '@/db/schema';
import { RECORD_TABLES, type RecordTableName } from '@/db/tables';
import { countRoutePoints, remeasureWorkday } from '@/features/route/route-repository';
import { groupBy } from '@/lib/collections';

import type { SyncContext } from './sync-context';
import { convertWireDataToRow, type WireRecord } from './wire-records';

export interface PullProgress {
  /** Opaque: parsing it as a `Date` would drop its microseconds. */
  cursor: string;
  /** Whether this phone has once received everything that the server held. */
  isRestored: boolean;
  recordCount: number;
}

export const pullProgress = defineLocalValue<PullProgress>('pull-progress');

type PulledRecord = Exclude<WireRecord, { table: 'route_point' }>;

/** Pulls every change except route points. Each page commits together with its cursor. */
export async function pullRecords({ api, database, deviceId }: SyncContext): Promise<void> {
  let progress = await database.read(pullProgress.load);
  let hasMore = true;
  while (hasMore) {
    const page = unwrapResponse(
      await api.GET('/sync/pull', {
        params: { query: { since: progress?.cursor } },
        ...withTimeout(),
      }),
    );
    const newProgress: PullProgress = {
      cursor: page.nextCursor,
      isRestored: progress?.isRestored || !page.hasMore,
      recordCount: (progress?.recordCount ?? 0) + page.records.length,
    };
    const records = page.records.filter((record) => record.table !== 'route_point');
    await database.write(async (transaction) => {
      for (const [tableName, tableRecords] of groupBy(records, (record) => record.table)) {
        await applyRecords(transaction, deviceId, tableName, tableRecords);
      }
      await pullProgress.save(transaction, newProgress);
    });
    progress = newProgress;
    hasMore = page.hasMore;
  }
}

/** Applies each record unless the local version is newer. On a tie, the server's version wins. */
async function applyRecords(
  transaction: Transaction,
  deviceId: string,
  tableName: RecordTableName,
  pulledRecords: PulledRecord[],
): Promise<void> {
  const table = RECORD_TABLES[tableName];
  const matchStates = (records: PulledRecord[]): SQL | undefined =>
    and(eq(syncStates.table, tableName), inArray(syncStates.recordId, listIds(records)));

  const localStates = await transaction.sql
    .select()
    .from(syncStates)
    .where(matchStates(pulledRecords));
  const localTimes = new Map(localStates.map((state) => [state.recordId, state.updatedAt]));
  const records = pulledRecords.filter(
    ({ recordId, updatedAt }) => Date.parse(updatedAt) >= (localTimes.get(recordId) ?? -Infinity),
  );
  if (records.length === 0) return;

  const rows = records.flatMap(({ recordId, data }) =>
    data ? [convertWireDataToRow(recordId, data)] : [],
  );
  await transaction.sql.delete(table).where(inArray(table.id, listIds(records)));
  if (rows.length > 0) await transaction.sql.insert(table).values(rows);
  await transaction.sql.delete(syncStates).where(matchStates(records));
  await transaction.sql.insert(syncStates).values(
    records.map(({ recordId, updatedAt }) => ({
      table: tableName,
      recordId,
      updatedAt: Date.parse(updatedAt),
      dirty: false,
    })),
  );
  transaction.changedTables.add(tableName).add('sync_state');

  if (tableName === 'workday') {
    for (const { recordId } of records) await reconcileRoute(transaction, deviceId, recordId);
  }
}

/** Brings the local points in line with a pulled workday, or the workday in line with them. */
async function reconcileRoute(
  transaction: Transaction,
  deviceId: string,
  workdayId: string,
): Promise<void> {
  const workday = await findRecord(transaction, 'workday', workdayId);
  if (!workday) return deleteRoutePoints(transaction, workdayId);

  const pointCount = await countRoutePoints(transaction, workdayId);
  if (pointCount < workday.routePointCount) {
    await transaction.sql.insert(pendingRoutes).values({ workdayId }).onConflictDoNothing();
    transaction.changedTables.add('pending_route');
  } else if (pointCount > workday.routePointCount && workday.deviceId === deviceId) {
    // Only the recording phone saves. Another phone's save could overwrite a Finish not yet synced.
    const remeasuredWorkday = await remeasureWorkday(transaction, workday);
    if (remeasuredWorkday) await saveRecord(transaction, 'workday', remeasuredWorkday);
  }
}

function listIds(records: PulledRecord[]): string[] {
  return records.map((record) => record.recordId);
}
