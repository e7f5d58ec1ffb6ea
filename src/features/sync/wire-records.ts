/** Converts between SQLite rows and wire records. They differ only in the id and in instants. */
import type { ApiSchemas } from '@/api/client';
import type { RoutePoint } from '@/db/schema';
import type { RecordOf, RecordTableName } from '@/db/tables';

export type WireRecord = ApiSchemas['PullResponse']['records'][number];
export type SyncedTableName = WireRecord['table'];

type Row<Name extends SyncedTableName> = Name extends RecordTableName ? RecordOf<Name> : RoutePoint;
type WireData<Name> = NonNullable<Extract<WireRecord, { table: Name }>['data']>;
type WithIsoInstants<Fields> = {
  [Key in Exclude<keyof Fields, 'id'>]: Key extends `${string}At`
    ? string | Extract<Fields[Key], null>
    : Fields[Key];
};
type IsSameType<A, B> = [A, B] extends [B, A] ? true : false;
type AssertAllTrue<Checks extends Record<string, true>> = Checks;

/** Fails to compile when a SQLite table and the server's OpenAPI schema disagree. */
export type SchemaAgreement = AssertAllTrue<{
  [Name in SyncedTableName]: IsSameType<WithIsoInstants<Row<Name>>, WireData<Name>>;
}>;

/** A `row` of null yields a deletion. */
export function convertRowToWireRecord(
  table: SyncedTableName,
  recordId: string,
  updatedAt: number,
  row: object | null,
): WireRecord {
  const data = row && mapFields(row, formatInstant);
  return { table, recordId, updatedAt: formatInstant(updatedAt), data } as WireRecord;
}

export function convertWireDataToRow<Name extends RecordTableName>(
  id: string,
  data: WireData<Name>,
): RecordOf<Name> {
  return { ...mapFields(data, Date.parse), id } as RecordOf<Name>;
}

export function convertWireDataToPoint(data: WireData<'route_point'>): RoutePoint {
  return { ...data, recordedAt: Date.parse(data.recordedAt) };
}

function formatInstant(time: number): string {
  return new Date(time).toISOString();
}

/** Copies all fields but `id`, and converts those whose name ends in `At`. */
function mapFields(fields: object, convertInstant: (value: never) => string | number): object {
  const result: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(fields)) {
    if (key === 'id') continue;
    result[key] = key.endsWith('At') && value !== null ? convertInstant(value as never) : value;
  }
  return result;
}
