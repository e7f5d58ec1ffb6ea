import { type ApiClient, unwrapResponse } from '@/api/client';
import { getRoutePointId } from '@/db/route-points';
import { RECORD_TABLE_NAMES } from '@/db/tables';
import { convertRowToWireRecord } from '@/features/sync/wire-records';
import { splitIntoChunks } from '@/lib/collections';

import type { History } from './history';

const MAX_PUSH_SIZE = 1000;
/** Older than any edit that a phone makes afterwards. */
const UPDATED_AT = Date.UTC(2000, 0);

export async function pushHistory(api: ApiClient, history: Partial<History>): Promise<void> {
  const allRecords = [
    ...RECORD_TABLE_NAMES.flatMap((table) =>
      (history[table] ?? []).map((row) => convertRowToWireRecord(table, row.id, UPDATED_AT, row)),
    ),
    ...(history.route_point ?? []).map((point) =>
      convertRowToWireRecord('route_point', getRoutePointId(point), point.recordedAt, point),
    ),
  ];
  for (const records of splitIntoChunks(allRecords, MAX_PUSH_SIZE)) {
    const [rejectedRecord] = unwrapResponse(
      await api.POST('/sync/push', { body: { records } }),
    ).rejectedRecords;
    if (rejectedRecord)
      throw new Error(`Generated record was rejected: ${JSON.stringify(rejectedRecord)}`);
  }
}
