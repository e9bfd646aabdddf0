import type { VerifiedIdentity } from '../auth/identity-provider.ts';
import type { ServerContext } from '../server-context.ts';

/**
 * Adds a new identity to `accountId`, or updates the email and refresh token of a known one. Returns the id
 * of the account that owns the identity, which never changes.
 */
export async function saveIdentity(
  { controlDatabase, credentialCipher }: Pick<ServerContext, 'controlDatabase' | 'credentialCipher'>,
  accountId: string,
  { provider, subject, email, clientId, refreshToken }: VerifiedIdentity,
): Promise<string> {
  const encryptedRefreshToken = refreshToken === null ? null : credentialCipher.encrypt(refreshToken);
  const owner = await controlDatabase
    .insertInto('identities')
    .values({ provider, subject, accountId, email, clientId, encryptedRefreshToken })
    .onConflict((conflict) =>
      conflict.columns(['provider', 'subject']).doUpdateSet((builder) => ({
        // Apple can omit the email after the first authorization.
        email: email ?? builder.ref('identities.email'),
        ...(encryptedRefreshToken !== null && { clientId, encryptedRefreshToken }),
      })),
    )
    .returning('accountId')
    .executeTakeFirstOrThrow();
  return owner.accountId;
}
