import type { OAuthService } from '@planner/core/api/oauth-endpoints';
import { SECOND_MS } from '@planner/core/time/durations';
import { type } from 'arktype';
import type { ServerContext } from '../server-context.ts';
import type { OAuthTokens } from './oauth-client.ts';

const parseStoredTokens = type('string.json.parse').to({
  accessToken: 'string',
  refreshToken: 'string | null',
  expiresAtMs: 'number | null',
});

export const grantReferenceSchema = type({ accountId: 'string', grantId: 'string' });
export type GrantReference = typeof grantReferenceSchema.infer;

/** A user's permission to call one service on one vendor account. */
export interface Grant {
  id: string;
  service: OAuthService;
  email: string | null;
  isReleased: boolean;
  tokens: typeof parseStoredTokens.infer;
}

function encryptTokens({ credentialCipher, clock }: ServerContext, tokens: OAuthTokens): string {
  const { accessToken, refreshToken, expiresInSeconds } = tokens;
  const expiresAtMs =
    expiresInSeconds === null ? null : clock.getNow().getTime() + expiresInSeconds * SECOND_MS;
  return credentialCipher.encrypt(JSON.stringify({ accessToken, refreshToken, expiresAtMs }));
}

/** Returns the id of the new grant. */
export async function createGrant(
  context: ServerContext,
  accountId: string,
  service: OAuthService,
  tokens: OAuthTokens,
): Promise<string> {
  const encryptedTokens = encryptTokens(context, tokens);
  const { id } = await context.accountDatabases.withDatabase(accountId, (database) =>
    database
      .insertInto('oauthGrants')
      .values({ service, encryptedTokens })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
  return id;
}

export async function listGrants(context: ServerContext, accountId: string): Promise<Grant[]> {
  const rows = await context.accountDatabases.withDatabase(accountId, (database) =>
    database.selectFrom('oauthGrants').selectAll().execute(),
  );
  return rows.map(({ encryptedTokens, ...row }) => ({
    ...row,
    tokens: parseStoredTokens.assert(context.credentialCipher.decrypt(encryptedTokens)),
  }));
}

export async function updateGrantTokens(
  context: ServerContext,
  { accountId, grantId }: GrantReference,
  tokens: OAuthTokens,
): Promise<void> {
  const encryptedTokens = encryptTokens(context, tokens);
  await context.accountDatabases.withDatabase(accountId, (database) =>
    database.updateTable('oauthGrants').set({ encryptedTokens }).where('id', '=', grantId).execute(),
  );
}

export async function deleteGrant(
  context: ServerContext,
  { accountId, grantId }: GrantReference,
): Promise<void> {
  await context.accountDatabases.withDatabase(accountId, (database) =>
    database.deleteFrom('oauthGrants').where('id', '=', grantId).execute(),
  );
}
