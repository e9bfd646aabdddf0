import { DAY_MS } from '@planner/core/time/durations';
import { createRandomToken, hashToken } from '../crypto/tokens.ts';
import type { ServerContext } from '../server-context.ts';
import { getExpiry } from './expiry.ts';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

/** The signal after a revocation. The holder of a long-lived connection then calls `isSessionActive`. */
export const SESSIONS_TOPIC = 'sessions';

export interface ActiveSession {
  id: string;
  accountId: string;
  expiresAt: Date;
}

/** Returns the session's token. Only its hash is stored. */
export async function createSession(
  { controlDatabase, clock }: ServerContext,
  accountId: string,
): Promise<string> {
  const token = createRandomToken();
  await controlDatabase
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), accountId, expiresAt: getExpiry(clock, SESSION_LIFETIME_MS) })
    .execute();
  return token;
}

function isRenewalDue({ clock }: ServerContext, session: ActiveSession): boolean {
  return getExpiry(clock, SESSION_LIFETIME_MS).getTime() - session.expiresAt.getTime() >= RENEWAL_INTERVAL_MS;
}

function findActiveSession(context: ServerContext, column: 'id' | 'tokenHash', value: string) {
  return context.sessionCache.getValue(`${column}:${value}`, {
    loadValue: () =>
      context.controlDatabase
        .selectFrom('sessions')
        .select(['id', 'accountId', 'expiresAt'])
        .where(column, '=', value)
        .where('expiresAt', '>', context.clock.getNow())
        .executeTakeFirst(),
    isReusable: (session) => session !== undefined && !isRenewalDue(context, session),
  });
}

export function findSession(context: ServerContext, token: string): Promise<ActiveSession | undefined> {
  return findActiveSession(context, 'tokenHash', hashToken(token));
}

export async function isSessionActive(context: ServerContext, sessionId: string): Promise<boolean> {
  return (await findActiveSession(context, 'id', sessionId)) !== undefined;
}

/** Restarts the session's lifetime, at most once per RENEWAL_INTERVAL_MS. Returns true when it did. */
export async function renewSession(context: ServerContext, session: ActiveSession): Promise<boolean> {
  if (!isRenewalDue(context, session)) {
    return false;
  }
  const expiresAt = getExpiry(context.clock, SESSION_LIFETIME_MS);
  await context.controlDatabase
    .updateTable('sessions')
    .set({ expiresAt })
    .where('id', '=', session.id)
    .execute();
  return true;
}

export async function revokeSession(context: ServerContext, session: ActiveSession): Promise<void> {
  await context.controlDatabase.deleteFrom('sessions').where('id', '=', session.id).execute();
  await context.signals.publish(session.accountId, SESSIONS_TOPIC);
}
