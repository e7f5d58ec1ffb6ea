import { eq, sql } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { syncStates } from './schema';
import { RECORD_TABLES, type RecordOf, type RecordTableName } from './tables';

export async function findRecord<Name extends RecordTableName>(
  reader: Reader,
  tableName: Name,
  id: string,
): Promise<RecordOf<Name> | null> {
  const table = RECORD_TABLES[tableName as RecordTableName];
  const record = await reader.sql.select().from(table).where(eq(table.id, id)).get();
  return (record as RecordOf<Name> | undefined) ?? null;
}

/** Inserts or replaces `record` and marks it for sync. */
export async function saveRecord<Name extends RecordTableName>(
  transaction: Transaction,
  tableName: Name,
  record: RecordOf<Name>,
): Promise<void> {
  const table = RECORD_TABLES[tableName as RecordTableName];
  await transaction.sql
    .insert(table)
    .values(record)
    .onConflictDoUpdate({ target: table.id, set: record });
  await markDirty(transaction, tableName, record.id);
}

/** Deletes the record. Its sync state remains as the tombstone. */
export async function deleteRecord(
  transaction: Transaction,
  tableName: RecordTableName,
  id: string,
): Promise<void> {
  const table = RECORD_TABLES[tableName];
  await transaction.sql.delete(table).where(eq(table.id, id));
  await markDirty(transaction, tableName, id);
}

async function markDirty(
  transaction: Transaction,
  tableName: RecordTableName,
  recordId: string,
): Promise<void> {
  const { currentTime } = transaction;
  await transaction.sql
    .insert(syncStates)
    .values({ table: tableName, recordId, updatedAt: currentTime, dirty: true })
    .onConflictDoUpdate({
      target: [syncStates.table, syncStates.recordId],
      set: {
        // An edit must supersede the version it replaces, even if that came from a faster clock.
        updatedAt: sql`max(${currentTime}, ${syncStates.updatedAt} + 1)`,
        dirty: true,
        rejectionReason: null,
      },
    });
  transaction.changedTables.add(tableName).add('sync_state');
  transaction.dirtyTables.add(tableName);
}
