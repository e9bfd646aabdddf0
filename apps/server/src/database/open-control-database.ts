import { openCluster } from './cluster.ts';
import type { ControlDatabase, ControlTables } from './control-tables.ts';
import type { PostgresOptions } from './database-dependencies.ts';
import { loadMigrations, migrateDatabase } from './migrate-database.ts';
import { getDatabaseUrl, openDatabase } from './open-database.ts';

const MAX_CONNECTIONS = 10;

/** Creates the control database when it is missing, and migrates it. */
export async function openControlDatabase({ url, databaseName }: PostgresOptions): Promise<ControlDatabase> {
  const cluster = openCluster(url);
  try {
    await cluster.createDatabase(databaseName);
  } finally {
    await cluster.close();
  }

  const database = openDatabase<ControlTables>(getDatabaseUrl(url, databaseName), {
    max: MAX_CONNECTIONS,
    // Reconnecting takes as long as a whole push, so idle connections stay open.
    idleTimeoutMillis: 0,
  });
  try {
    await migrateDatabase(database, await loadMigrations('control'));
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return database;
}
