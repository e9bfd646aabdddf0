import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "calendarSchedules" (
      "accountId" uuid primary key references accounts on delete cascade,
      "timeZone" text not null,
      "activeAt" timestamptz not null,
      "refreshAt" timestamptz not null
    );
    create index on "calendarSchedules" ("refreshAt");
  `.execute(database);
}
