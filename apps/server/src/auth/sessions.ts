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

function selectActiveSessions({ controlDatabase, clock }: ServerContext) {
  return controlDatabase
    .selectFrom('sessions')
    .select(['id', 'accountId', 'expiresAt'])
    .where('expiresAt', '>', clock.getNow());
}

function isRenewalDue({ clock }: ServerContext, session: ActiveSession): boolean {
  return getExpiry(clock, SESSION_LIFETIME_MS).getTime() - session.expiresAt.getTime() >= RENEWAL_INTERVAL_MS;
}

export function findSession(context: ServerContext, token: string): Promise<ActiveSession | undefined> {
  const tokenHash = hashToken(token);
  return context.sessionCache.getValue(tokenHash, {
    loadValue: () => selectActiveSessions(context).where('tokenHash', '=', tokenHash).executeTakeFirst(),
    isReusable: (session) => session !== undefined && !isRenewalDue(context, session),
  });
}

export async function isSessionActive(context: ServerContext, sessionId: string): Promise<boolean> {
  return (await selectActiveSessions(context).where('id', '=', sessionId).executeTakeFirst()) !== undefined;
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
