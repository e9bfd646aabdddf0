import type { SqliteConnection, SqliteResult, SqliteValue } from './sqlite-connection.ts';

export const MAX_CACHED_STATEMENTS = 100;
// A statement holds its parameters in memory until it runs again.
const MAX_CACHED_TEXT_LENGTH = 64 * 1024;

export interface PreparedStatement {
  execute: (parameters: SqliteValue[]) => Promise<SqliteResult>;
  finalize: () => Promise<void>;
}

interface SqliteDatabase {
  prepare: (sql: string) => Promise<PreparedStatement>;
  close: () => Promise<void>;
}

function sumTextLengths(parameters: SqliteValue[]): number {
  return parameters.reduce<number>((sum, value) => sum + (typeof value === 'string' ? value.length : 0), 0);
}

/** Returns a connection that reuses the prepared statements of recent queries. */
export function createCachingConnection(database: SqliteDatabase): SqliteConnection {
  // Insertion order makes the first entry the least recently used.
  const statements = new Map<string, PreparedStatement>();

  async function evictStatements(maxCount: number): Promise<void> {
    for (const [sql, statement] of statements) {
      if (statements.size <= maxCount) {
        return;
      }
      statements.delete(sql);
      await statement.finalize();
    }
  }

  return {
    async execute(sql, parameters) {
      const statement = statements.get(sql) ?? (await database.prepare(sql));
      statements.delete(sql);
      try {
        const result = await statement.execute(parameters);
        if (sumTextLengths(parameters) <= MAX_CACHED_TEXT_LENGTH) {
          statements.set(sql, statement);
        }
        return result;
      } finally {
        await (statements.has(sql) ? evictStatements(MAX_CACHED_STATEMENTS) : statement.finalize());
      }
    },
    async close() {
      // SQLite refuses to close a database that has prepared statements.
      await evictStatements(0);
      await database.close();
    },
  };
}
