import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "pushDevices" (
      id uuid primary key default gen_random_uuid(),
      "accountId" uuid not null references accounts on delete cascade,
      "sessionId" uuid not null unique references sessions on delete cascade,
      "addressHash" text not null unique,
      "encryptedTarget" text not null,
      locale text not null,
      "uses24HourClock" boolean not null,
      "hasLocalSummary" boolean not null,
      "localSummaryDate" text,
      "sentSummaryDate" text
    );
    create index on "pushDevices" ("accountId");

    create table "summarySchedules" (
      "accountId" uuid primary key references accounts on delete cascade,
      "timeZone" text not null,
      "morningSummaryTime" text not null,
      "isSummaryEmailEnabled" boolean not null,
      "sendAt" timestamptz,
      "sentSummaryDate" text
    );
    create index on "summarySchedules" ("sendAt");
  `.execute(database);
}
