import type { SqliteConnection } from '@planner/core/database/sqlite-connection';

export interface DatabaseStorage {
  /** Opens a new connection, creating the file when it does not exist. */
  openDatabase: (fileName: string) => Promise<SqliteConnection>;
  /** Also succeeds when the file does not exist. */
  deleteDatabase: (fileName: string) => Promise<void>;
}
