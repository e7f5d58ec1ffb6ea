import type { SqlConnection } from '@/services/sql-driver';

/** Runs `operation` in one write transaction, and rolls it back if `operation` or COMMIT fails. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeStatement('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not mask `error`.
    await connection.executeStatement('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
