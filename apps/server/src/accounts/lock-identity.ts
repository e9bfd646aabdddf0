import { sql } from 'kysely';
import type { VerifiedIdentity } from '../auth/identity-provider.ts';
import type { ControlDatabase } from '../database/control-tables.ts';

/** Serializes the sign-ins and links of one identity, which may have no row to lock yet. */
export async function lockIdentity(
  transaction: ControlDatabase,
  { provider, subject }: VerifiedIdentity,
): Promise<void> {
  const lockKey = `identity:${provider}:${subject}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`.execute(transaction);
}
