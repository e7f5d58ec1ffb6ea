/**
 * A workday that one phone deleted comes back if another phone edits it later. The server has
 * dropped its points by then, so the phones compare the start of their route with the server's.
 */
import { type ApiClient, unwrapResponse, withTimeout } from '@/api/client';
import { markRoutePointsDirty } from '@/db/route-points';
import { findFirstPoint } from '@/features/route/route-repository';

import { isPointDirty } from './outbox';
import type { SyncContext } from './sync-context';

/** Returns the time of the server's first point of the workday, or Infinity if it has none. */
export async function fetchFirstPointTime(api: ApiClient, workdayId: string): Promise<number> {
  const query = { workdayId, limit: 1 };
  const { records } = unwrapResponse(
    await api.GET('/sync/pull', { params: { query }, ...withTimeout() }),
  );
  const [record] = records;
  return record?.table === 'route_point' && record.data
    ? Date.parse(record.data.recordedAt)
    : Infinity;
}

/** Marks the workday's points for another push if the server lacks ones that it once had. */
export async function requeueDroppedPoints(
  { api, database }: SyncContext,
  workdayId: string,
): Promise<void> {
  const pushedPoint = await database.read(async (reader) => {
    const point = await findFirstPoint(reader, workdayId);
    return point && !(await isPointDirty(reader, { ...point, workdayId })) ? point : null;
  });
  if (pushedPoint && pushedPoint.recordedAt < (await fetchFirstPointTime(api, workdayId))) {
    await database.write((transaction) => markRoutePointsDirty(transaction, workdayId));
  }
}
