import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      "clusterId" text not null,
      "createdAt" timestamptz not null
    );
    create index on accounts ("clusterId");

    create table identities (
      provider text not null,
      subject text not null,
      "accountId" uuid not null references accounts on delete cascade,
      email text,
      "clientId" text not null,
      "encryptedRefreshToken" text,
      primary key (provider, subject),
      unique ("accountId", provider)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      "tokenHash" text not null unique,
      "accountId" uuid not null references accounts on delete cascade,
      "expiresAt" timestamptz not null
    );
    create index on sessions ("accountId");
    create index on sessions ("expiresAt");

    create table "signInFlows" (
      "stateHash" text primary key,
      provider text not null,
      nonce text not null,
      "codeChallenge" text not null,
      "returnUrl" text not null,
      "expiresAt" timestamptz not null
    );

    create table "signInCodes" (
      "codeHash" text primary key,
      "codeChallenge" text not null,
      "isWeb" boolean not null,
      "encryptedIdentity" text not null,
      "expiresAt" timestamptz not null
    );

    create table "signInNonces" (
      "nonceHash" text primary key,
      "expiresAt" timestamptz not null
    );
  `.execute(database);
}
