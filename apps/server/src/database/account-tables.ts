import type { Kysely } from 'kysely';

/** The tables in each account's own database. */
export interface AccountTables {
  kysely_migration: { name: string; timestamp: string };
}

export type AccountDatabase = Kysely<AccountTables>;
