import { createCachingConnection } from '@planner/core/database/create-caching-connection';
import { DatabaseSync } from 'node:sqlite';

/** Implements SqliteConnection on node:sqlite, with the statement cache that phones use. */
export function openNodeSqlite(path = ':memory:') {
  const database = new DatabaseSync(path);
  // expo-sqlite is compiled with this temp_store.
  database.exec('pragma journal_mode = wal; pragma temp_store = memory');
  return createCachingConnection({
    async prepare(sql) {
      const statement = database.prepare(sql);
      return {
        // node:sqlite returns rows without a prototype.
        execute: async (parameters) => ({
          rows: Array.from(statement.all(...parameters), (row) => ({ ...row })),
        }),
        // node:sqlite finalizes a statement on garbage collection.
        async finalize() {},
      };
    },
    close: async () => database.close(),
  });
}
