import type { Clock } from '@/services/clock';
import type { SqlDriver } from '@/services/sql-driver';

import { type Database, openDatabase } from './database';

/** Shares one connection per user between the screens and the location task. */
export interface DatabaseRegistry {
  openDatabase(userId: string): Promise<Database>;
  deleteDatabase(userId: string): Promise<void>;
}

export function createDatabaseRegistry(driver: SqlDriver, clock: Clock): DatabaseRegistry {
  const databases = new Map<string, Promise<Database>>();
  const getFileName = (userId: string): string => `roadtally-${userId}.db`;

  function openUserDatabase(userId: string): Promise<Database> {
    let database = databases.get(userId);
    if (!database) {
      database = driver
        .openConnection(getFileName(userId))
        .then((connection) => openDatabase(connection, clock));
      databases.set(userId, database);
      // A failed open is not cached, so that the caller can retry.
      database.catch(() => databases.delete(userId));
    }
    return database;
  }

  return {
    openDatabase: openUserDatabase,
    async deleteDatabase(userId) {
      // Opening creates a missing file, which makes a repeated deletion succeed.
      const database = await openUserDatabase(userId);
      databases.delete(userId);
      await database.close();
      await driver.deleteFile(getFileName(userId));
    },
  };
}
