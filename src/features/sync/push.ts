import { unwrapResponse, withTimeout } from '@/api/client';
import type { Reader } from '@/db/database';

import { acknowledgePush, countOutbox, loadDirtyPoints, loadDirtyRecords } from './outbox';
import { requeueDroppedPoints } from './route-repair';
import type { SyncContext } from './sync-context';
import type { WireRecord } from './wire-records';

export async function pushRecords(context: SyncContext): Promise<void> {
  const { recordCount } = await context.database.read(countOutbox);
  await pushBatches(context, loadDirtyRecords, recordCount);
}

export async function pushRoutePoints(context: SyncContext): Promise<void> {
  const { pointCount } = await context.database.read(countOutbox);
  await pushBatches(context, loadDirtyPoints, pointCount);
}

/**
 * Pushes batches until `waitingCount` records are sent. Later changes trigger their own run, so
 * a recording that adds a point during every request cannot keep this one going.
 */
async function pushBatches(
  context: SyncContext,
  loadBatch: (reader: Reader) => Promise<WireRecord[]>,
  waitingCount: number,
): Promise<void> {
  const { api, database } = context;
  for (let pushedCount = 0; pushedCount < waitingCount;) {
    const records = await database.read(loadBatch);
    if (records.length === 0) return;
    const { rejectedRecords } = unwrapResponse(
      await api.POST('/sync/push', { body: { records }, ...withTimeout() }),
    );
    for (const { table, recordId, data } of records) {
      if (table === 'workday' && data?.state === 'finished')
        await requeueDroppedPoints(context, recordId);
    }
    await database.write((transaction) => acknowledgePush(transaction, records, rejectedRecords));
    pushedCount += records.length;
  }
}
