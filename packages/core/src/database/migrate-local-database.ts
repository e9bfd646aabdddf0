import { sql, type Kysely } from 'kysely';
import { UserError } from '../user-error.ts';
import type { LocalTables } from './local-tables.ts';
import { accountMigration } from './migrations/001-account.ts';
import { syncMigration } from './migrations/002-sync.ts';
import { tasksMigration } from './migrations/003-tasks.ts';
import { notesMigration } from './migrations/004-notes.ts';
import { searchMigration } from './migrations/005-search.ts';
import { calendarMigration } from './migrations/006-calendar.ts';
import { remindersMigration } from './migrations/007-reminders.ts';
import { importMigration } from './migrations/008-import.ts';

/** Each migration is a list of statements. Append only: `user_version` counts the applied entries. */
const MIGRATIONS: string[][] = [
  accountMigration,
  syncMigration,
  tasksMigration,
  notesMigration,
  searchMigration,
  calendarMigration,
  remindersMigration,
  importMigration,
];

async function getSchemaVersion(database: Kysely<LocalTables>): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

/** Applies the pending migrations in one transaction, so an interrupted upgrade leaves no partial schema. */
export async function migrateLocalDatabase(database: Kysely<LocalTables>): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const version = await getSchemaVersion(transaction);
    if (version === MIGRATIONS.length) {
      return;
    }
    if (version > MIGRATIONS.length) {
      throw new UserError('Your data was saved by a newer version of the app. Update the app to open it.');
    }
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
  });
}
