import { oauthServiceSchema } from '@planner/core/api/oauth-endpoints';
import { DAY_MS } from '@planner/core/time/durations';
import { type } from 'arktype';
import { getExpiry } from '../auth/expiry.ts';
import type { Grant } from '../oauth/grants.ts';
import type { ServerContext } from '../server-context.ts';

const REVOCATION_LIFETIME_MS = 7 * DAY_MS;

const credentialSchema = type.or(
  { service: "'appleSignIn'", clientId: 'string', encryptedRefreshToken: 'string' },
  { service: oauthServiceSchema, tokens: { accessToken: 'string', refreshToken: 'string | null' } },
);
type Credential = typeof credentialSchema.infer;

/** Copies the account's vendor tokens to rows that outlive it, so that no vendor can delay its deletion. */
export async function queueRevocations(
  { controlDatabase, credentialCipher, clock }: ServerContext,
  accountId: string,
  grants: Grant[],
): Promise<void> {
  const credentials: Credential[] = grants.map(({ service, tokens }) => ({ service, tokens }));
  const appleIdentity = await controlDatabase
    .selectFrom('identities')
    .select(['clientId', 'encryptedRefreshToken'])
    .where('accountId', '=', accountId)
    .where('provider', '=', 'apple')
    .executeTakeFirst();
  if (appleIdentity?.encryptedRefreshToken) {
    const { clientId, encryptedRefreshToken } = appleIdentity;
    credentials.push({ service: 'appleSignIn', clientId, encryptedRefreshToken });
  }

  const expiresAt = getExpiry(clock, REVOCATION_LIFETIME_MS);
  for (const credential of credentials) {
    const encryptedCredential = credentialCipher.encrypt(JSON.stringify(credential));
    await controlDatabase
      .insertInto('pendingRevocations')
      .values({ encryptedCredential, expiresAt })
      .execute();
  }
}

async function revokeCredential(context: ServerContext, encryptedCredential: string): Promise<void> {
  const { credentialCipher, identityProviders, oauthClients } = context;
  const credential = credentialSchema.assert(JSON.parse(credentialCipher.decrypt(encryptedCredential)));
  if (credential.service === 'appleSignIn') {
    const refreshToken = credentialCipher.decrypt(credential.encryptedRefreshToken);
    await identityProviders.apple.revokeRefreshToken(credential.clientId, refreshToken);
  } else {
    await oauthClients[credential.service].revokeTokens(credential.tokens);
  }
}

/** Tries each revocation once. One that has failed for REVOCATION_LIFETIME_MS is deleted unrevoked. */
export async function runPendingRevocations(context: ServerContext): Promise<void> {
  const { controlDatabase, clock } = context;
  await controlDatabase.deleteFrom('pendingRevocations').where('expiresAt', '<=', clock.getNow()).execute();
  for (const row of await controlDatabase.selectFrom('pendingRevocations').selectAll().execute()) {
    try {
      await revokeCredential(context, row.encryptedCredential);
      await controlDatabase.deleteFrom('pendingRevocations').where('id', '=', row.id).execute();
    } catch (error) {
      context.reportError(error, 'token revocation');
    }
  }
}
