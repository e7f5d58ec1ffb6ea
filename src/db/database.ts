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

export interface Transaction extends Reader {
  /** Reported to subscribers after the commit. */
  changedTables: Set<TableName>;
}

/**
 * One user's SQLite file. Reads and writes share one queue, so a read sees a consistent state and
 * a rollback undoes only its own statements. Calling `read` or `write` from inside either one
 * deadlocks: pass the reader or transaction to helpers instead.
 */
export interface Database {
  read<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (changedTables: ReadonlySet<TableName>) => void): () => void;
  close(): Promise<void>;
}

export async function openDatabase(connection: SqlConnection, clock: Clock): Promise<Database> {
  await applyMigrations(connection);

  const enqueue = createSerialQueue();
  const commitEmitter = createEmitter<ReadonlySet<TableName>>();
  const sql = drizzle(
    async (statement, parameters, method) => {
      const rows = await connection.executeStatement(statement, parameters as SqlValue[]);
      // For `get`, drizzle expects the single row, or undefined, in `rows`.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    { casing: 'snake_case' },
  );

  return {
    read: (operation) => enqueue(() => operation({ sql, currentTime: clock.getTime() })),
    write: (operation) =>
      enqueue(async () => {
        const changedTables = new Set<TableName>();
        const result = await runInTransaction(connection, () =>
          operation({ sql, currentTime: clock.getTime(), changedTables }),
        );
        if (changedTables.size > 0) commitEmitter.emit(changedTables);
        return result;
      }),
    subscribe: commitEmitter.subscribe,
    close: () => enqueue(() => connection.close()),
  };
}
