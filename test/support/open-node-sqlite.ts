import { DatabaseSync } from 'node:sqlite';

/** Implements SqliteConnection on node:sqlite. */
export function openNodeSqlite(path = ':memory:') {
  const database = new DatabaseSync(path);
  database.exec('pragma journal_mode = wal');
  return {
    async execute(sql, parameters) {
      // node:sqlite returns rows without a prototype.
      return { rows: Array.from(database.prepare(sql).all(...parameters), (row) => ({ ...row })) };
    },
    async close() {
      database.close();
    },
  };
}
