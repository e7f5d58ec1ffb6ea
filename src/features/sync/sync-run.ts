import { defineLocalValue } from '@/db/local-values';

import { syncFiles } from './file-sync';
import { pullRecords } from './pull';
import { pushRecords, pushRoutePoints } from './push';
import { downloadRoute, loadPendingRouteIds } from './route-download';
import type { SyncContext } from './sync-context';

export const lastSyncTime = defineLocalValue<number>('last-sync-time');

/** Exchanges all changes. The small tables go first, so that totals never wait for a route. */
export async function exchangeChanges(context: SyncContext): Promise<void> {
  await pushRecords(context);
  await pullRecords(context);
  await pushRoutePoints(context);
  await syncFiles(context);
  await context.database.write((transaction) =>
    lastSyncTime.save(transaction, transaction.currentTime),
  );
}

/** Downloads missing routes, `priorityIds` first and then the newest, until `shouldYield` is true. */
export async function downloadRoutes(
  context: SyncContext,
  priorityIds: string[] = [],
  shouldYield: () => boolean = () => false,
): Promise<void> {
  const pendingIds = await context.database.read((reader) => loadPendingRouteIds(reader));
  const orderedIds = new Set([
    ...priorityIds.filter((id) => pendingIds.includes(id)),
    ...pendingIds,
  ]);
  for (const workdayId of orderedIds) {
    await downloadRoute(context, workdayId);
    if (shouldYield()) return;
  }
}
