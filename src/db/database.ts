import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createEmitter } from '@/lib/emitter';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Clock } from '@/services/clock';
import type { SqlConnection, SqlValue } from '@/services/sql-driver';

import { applyMigrations } from './migrate';
import type { TableName } from './tables';
import { runInTransaction } from './transaction';

export interface Reader {
  sql: SqliteRemoteDatabase;
  /** The time at which this read or transaction began, in epoch milliseconds. */
  currentTime: number;
}

/** What a transaction changed. Subscribers receive it after the commit. */
export interface Changes {
  changedTables: Set<TableName>;
  /** The tables in which records were marked for sync. */
  dirtyTables: Set<TableName>;
}

export type Transaction = Reader & Changes;

/**
 * One user's SQLite file. Reads and writes share one queue, so a read sees a consistent state and
 * a rollback undoes only its own statements. Calling `read` or `write` from inside either one
 * deadlocks: pass the reader or transaction to helpers instead.
 */
export interface Database {
  read<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (changes: Changes) => void): () => void;
  close(): Promise<void>;
}

export async function openDatabase(connection: SqlConnection, clock: Clock): Promise<Database> {
  await applyMigrations(connection);

  const enqueue = createSerialQueue();
  const commitEmitter = createEmitter<Changes>();
  const sql = drizzle(
    async (statement, parameters, method) => {
      const rows = await connection.executeStatement(statement, parameters as SqlValue[]);
      // For `get`, drizzle expects the single row, or undefined, in `rows`.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // `casing` takes effect only in the third parameter, after the unused batch callback.
    undefined,
    { casing: 'snake_case' },
  );

  return {
    read: (operation) => enqueue(() => operation({ sql, currentTime: clock.getTime() })),
    write: (operation) =>
      enqueue(async () => {
        const changes: Changes = { changedTables: new Set(), dirtyTables: new Set() };
        const result = await runInTransaction(connection, () =>
          operation({ sql, currentTime: clock.getTime(), ...changes }),
        );
        if (changes.changedTables.size > 0) commitEmitter.emit(changes);
        return result;
      }),
    subscribe: commitEmitter.subscribe,
    close: () => enqueue(() => connection.close()),
  };
}
