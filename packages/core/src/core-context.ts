import type { Kysely } from 'kysely';
import type { LocalTables } from './database/local-tables.ts';
import type { Clock } from './time/clock.ts';

/** The first argument of every core function that reads or writes an account's local data. */
export interface CoreContext {
  database: Kysely<LocalTables>;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
}
