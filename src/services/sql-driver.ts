export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as positional arrays. */
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  openConnection(fileName: string): Promise<SqlConnection>;
  /** Deletes a closed database file. The file must exist. */
  deleteFile(fileName: string): Promise<void>;
}
