import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table "signInFlows" add "sessionId" uuid references sessions on delete cascade;
    alter table "signInCodes" add "sessionId" uuid references sessions on delete cascade;
    alter table "signInNonces" add "sessionId" uuid references sessions on delete cascade;

    create table "pendingDeletions" (
      "accountId" uuid primary key,
      "clusterId" text not null
    );

    create table "pendingRevocations" (
      id uuid primary key default gen_random_uuid(),
      "encryptedCredential" text not null,
      "expiresAt" timestamptz not null
    );
  `.execute(database);
}
