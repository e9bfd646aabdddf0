import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table trials (
      "accountId" uuid primary key references accounts on delete cascade,
      "expiresAt" timestamptz not null
    );

    create table purchases (
      store text not null,
      "purchaseId" text not null,
      "accountId" uuid not null references accounts on delete cascade,
      "productId" text not null,
      state text not null,
      "expiresAt" timestamptz not null,
      "isAutoRenewing" boolean not null,
      "fetchedAt" timestamptz not null,
      primary key (store, "purchaseId")
    );
    create index on purchases ("accountId");
    create index on purchases ("expiresAt") where state <> 'expired';
  `.execute(database);
}
