import { sql, type Kysely } from 'kysely';
import { FileMigrationProvider, Migrator, type Migration } from 'kysely/migration';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { hasErrorCode } from '../error-code.ts';
import { UNDEFINED_TABLE } from './database-errors.ts';

export type Migrations = Record<string, Migration>;

/** Imports every file in migrations/`kind`. Each exports `up`, and they run in the order of their names. */
export function loadMigrations(kind: 'control' | 'account'): Promise<Migrations> {
  return new FileMigrationProvider({
    fs,
    path,
    migrationFolder: path.join(import.meta.dirname, 'migrations', kind),
    // On Windows, `import` accepts a file URL but not an absolute path.
    import: (filePath) => import(pathToFileURL(filePath).href),
  }).getMigrations();
}

async function listAppliedMigrations<Tables>(database: Kysely<Tables>): Promise<string[]> {
  try {
    const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(database);
    return rows.map((row) => row.name);
  } catch (error) {
    if (hasErrorCode(error, UNDEFINED_TABLE)) {
      return [];
    }
    throw error;
  }
}

/** Applies the pending migrations in one transaction, under a lock that excludes other processes. */
export async function migrateDatabase<Tables>(
  database: Kysely<Tables>,
  migrations: Migrations,
): Promise<void> {
  // Migrator introspects the whole schema first, which is too slow for every new account connection.
  const appliedNames = await listAppliedMigrations(database);
  if (Object.keys(migrations).every((name) => appliedNames.includes(name))) {
    return;
  }
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(migrations) },
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error !== undefined) {
    throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
  }
}
