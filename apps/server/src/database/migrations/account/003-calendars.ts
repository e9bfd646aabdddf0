import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "oauthGrants" (
      id uuid primary key default gen_random_uuid(),
      service text not null,
      email text,
      "encryptedTokens" text not null,
      "isReleased" boolean not null default false
    );

    create table "calendarConnections" (
      id uuid primary key default gen_random_uuid(),
      provider text not null,
      "accountLabel" text not null,
      status text not null,
      "lastSyncAt" text,
      "retryAt" timestamptz,
      "grantId" uuid references "oauthGrants" on delete cascade,
      "encryptedPassword" text,
      unique (provider, "accountLabel")
    );

    create table calendars (
      id uuid primary key default gen_random_uuid(),
      "connectionId" uuid not null references "calendarConnections" on delete cascade,
      "externalId" text not null,
      name text not null,
      color text not null,
      visible boolean not null default true,
      writable boolean not null,
      "isPrimary" boolean not null,
      "syncToken" text,
      "syncRange" jsonb,
      unique ("connectionId", "externalId")
    );

    create table events (
      id uuid primary key,
      "calendarId" uuid not null references calendars on delete cascade,
      sequence bigserial not null unique,
      payload jsonb,
      start text collate "C" generated always as (payload ->> 'start') stored,
      "end" text collate "C" generated always as (payload ->> 'end') stored
    );
    create index on events ("calendarId", "end");

    create table "appliedEventChanges" (
      id uuid primary key,
      "appliedAt" timestamptz not null
    );
  `.execute(database);
}
