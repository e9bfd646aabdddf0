import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table backups (
      "grantId" uuid primary key references "oauthGrants" on delete cascade,
      email text not null,
      status text not null,
      "lastSuccessAt" text,
      "directoryId" text,
      sequence integer not null default 0,
      "pausedUntil" timestamptz
    );
    create unique index "backupsSingleRow" on backups ((true));

    create table "backupFiles" (
      "noteId" text primary key,
      "grantId" uuid not null references backups on delete cascade,
      sequence integer not null,
      "fileId" text,
      "foldedName" text collate "C",
      "retryAt" timestamptz
    );
    create index on "backupFiles" ("foldedName");
    create index on "backupFiles" ("retryAt") where "retryAt" is not null;
  `.execute(database);
}
