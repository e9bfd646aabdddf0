import { Kysely } from 'kysely';
import { createEmitter } from '../collections/create-emitter.ts';
import { createSqliteDialect, type ChangeListener } from './create-sqlite-dialect.ts';
import type { LocalTables, TableName } from './local-tables.ts';
import { migrateLocalDatabase } from './migrate-local-database.ts';
import type { SqliteConnection } from './sqlite-connection.ts';

export interface LocalDatabase {
  database: Kysely<LocalTables>;
  /** Calls `listener` after each committed write through `database`. Returns the unsubscribe function. */
  subscribeToChanges: (listener: ChangeListener) => () => void;
}

/** Migrates the database behind `sqlite`. `database.destroy()` closes it. */
export async function openLocalDatabase(sqlite: SqliteConnection): Promise<LocalDatabase> {
  const changes = createEmitter<TableName[]>();
  const database = new Kysely<LocalTables>({ dialect: createSqliteDialect(sqlite, changes.publish) });
  try {
    await migrateLocalDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return { database, subscribeToChanges: changes.subscribe };
}
