import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from './sql-driver';

export const expoSqlDriver: SqlDriver = {
  async openConnection(fileName) {
    // On Android, garbage collection can close a connection that expo-sqlite has cached.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000;');
    return {
      async executeStatement(sql, parameters = []) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync(parameters);
          return (await result.getAllAsync()) as SqlValue[][];
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteFile: (fileName) => deleteDatabaseAsync(fileName),
};
