import { Kysely } from 'kysely';
import { createSqliteDialect, type ChangeListener } from './create-sqlite-dialect.ts';
import type { LocalTables } from './local-tables.ts';
import { migrateLocalDatabase } from './migrate-local-database.ts';
import type { SqliteConnection } from './sqlite-connection.ts';

export interface LocalDatabase {
  database: Kysely<LocalTables>;
  /** Calls `listener` after each committed write through `database`. Returns the unsubscribe function. */
  subscribeToChanges: (listener: ChangeListener) => () => void;
}

/** Migrates the database behind `sqlite`. `database.destroy()` closes it. */
export async function openLocalDatabase(sqlite: SqliteConnection): Promise<LocalDatabase> {
  const listeners = new Set<ChangeListener>();
  const dialect = createSqliteDialect(sqlite, (tables) => listeners.forEach((listener) => listener(tables)));
  const database = new Kysely<LocalTables>({ dialect });
  try {
    await migrateLocalDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return {
    database,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
