export type SqliteValue = string | number | null;

export interface SqliteResult {
  rows: Record<string, unknown>[];
}

/** One open SQLite database. Implemented on expo-sqlite, sqlite-wasm and node:sqlite. */
export interface SqliteConnection {
  /** Runs one statement. The caller awaits each call before it makes the next. */
  execute: (sql: string, parameters: SqliteValue[]) => Promise<SqliteResult>;
  close: () => Promise<void>;
}
