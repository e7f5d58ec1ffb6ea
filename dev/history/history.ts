import type { RoutePoint } from '@/db/schema';
import { RECORD_TABLE_NAMES, type RecordOf, type RecordTableName } from '@/db/tables';

/** A generated logbook: the rows of each synced table. */
export type History = { [Name in RecordTableName]: RecordOf<Name>[] } & {
  route_point: RoutePoint[];
};

export function createEmptyHistory(): History {
  return Object.fromEntries(
    [...RECORD_TABLE_NAMES, 'route_point'].map((name) => [name, []]),
  ) as unknown as History;
}
