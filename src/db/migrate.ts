import type { SqlConnection } from '@/services/sql-driver';

import bundledMigrations from './migrations.generated.json';
import { runInTransaction } from './transaction';

/** Applies pending migrations. `PRAGMA user_version` holds the number already applied. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  await runInTransaction(connection, async () => {
    const [versionRow] = await connection.executeStatement('PRAGMA user_version');
    const version = Number(versionRow?.[0]);
    if (version > migrations.length) {
      throw new Error(`Database version ${version} exceeds supported version ${migrations.length}`);
    }
    if (version === migrations.length) return;

    for (const statement of migrations.slice(version).flat()) {
      await connection.executeStatement(statement);
    }
    await connection.executeStatement(`PRAGMA user_version = ${migrations.length}`);
  });
}
