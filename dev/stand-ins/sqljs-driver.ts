import initSqlJs, { type Database } from 'sql.js';

import type { SqlDriver, SqlValue } from '@/services/sql-driver';

export interface SqlJsDriver extends SqlDriver {
  /** The in-memory files. They outlive their connections, as files on a phone do. */
  files: Map<string, Database>;
}

let sqlJs: ReturnType<typeof initSqlJs> | undefined;

/** Real SQLite, compiled to WebAssembly, for Node. */
export function createSqlJsDriver(): SqlJsDriver {
  const files = new Map<string, Database>();
  return {
    files,
    async openConnection(fileName) {
      sqlJs ??= initSqlJs();
      const database = files.get(fileName) ?? new (await sqlJs).Database();
      files.set(fileName, database);
      let isOpen = true;
      return {
        async executeStatement(sql, parameters) {
          if (!isOpen) throw new Error(`Connection to ${fileName} is closed`);
          return (database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][];
        },
        async close() {
          isOpen = false;
        },
      };
    },
    async deleteFile(fileName) {
      files.get(fileName)?.close();
      files.delete(fileName);
    },
  };
}
