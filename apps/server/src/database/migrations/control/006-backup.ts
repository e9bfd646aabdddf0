import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "backupAccounts" ("accountId" uuid primary key references accounts on delete cascade);
  `.execute(database);
}
