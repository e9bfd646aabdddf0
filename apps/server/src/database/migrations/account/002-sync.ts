import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "syncRows" (
      entity text collate "C" not null,
      id text collate "C" not null,
      sequence integer not null unique,
      fields json not null,
      "updatedAt" text not null,
      "fieldTimes" json not null,
      "initialLineHashes" json,
      "lastCreatedAt" text not null,
      "isWithdrawn" boolean not null,
      "isPurged" boolean not null,
      "byteCount" integer not null,
      "purgeAt" timestamptz,
      primary key (id, entity)
    );
    create index on "syncRows" ("purgeAt") where "purgeAt" is not null;

    create table "processedOps" (id uuid primary key, "rejectionReason" text);

    create table "syncCheckpoints" (
      "previousSequence" integer primary key,
      sequence integer not null,
      id uuid not null unique default gen_random_uuid()
    );
    insert into "syncCheckpoints" ("previousSequence", sequence) values (-1, 0);
  `.execute(database);
}
