import {
  createLinkNonceEndpoint,
  deleteAccountEndpoint,
  getAccountStatusEndpoint,
  linkWithAppleTokenEndpoint,
  linkWithCodeEndpoint,
  listIdentitiesEndpoint,
  startLinkEndpoint,
} from '@planner/core/api/account-endpoints';
import type { FastifyInstance } from 'fastify';
import { startCodeFlow } from '../auth/code-flow.ts';
import { createNonce, redeemAppleCredential } from '../auth/native-apple-sign-in.ts';
import { getSignInRouteOptions } from '../auth/register-auth.ts';
import { clearSessionCookie } from '../auth/session-cookie.ts';
import { redeemSignInCode } from '../auth/sign-in-codes.ts';
import { HttpError } from '../http/http-error.ts';
import { registerEndpoint, registerPublicEndpoint } from '../http/register-endpoint.ts';
import type { ServerContext } from '../server-context.ts';
import { completeDeletions, completeDeletionsJob, deleteAccount } from './delete-account.ts';
import { hasAccount } from './has-account.ts';
import { linkIdentity } from './link-identity.ts';

function registerLinking(app: FastifyInstance, context: ServerContext): void {
  const options = getSignInRouteOptions(context);

  registerEndpoint(app, listIdentitiesEndpoint, async ({ session }) => ({
    identities: await context.controlDatabase
      .selectFrom('identities')
      .select(['provider', 'email'])
      .where('accountId', '=', session.accountId)
      .orderBy('provider')
      .execute(),
  }));

  registerEndpoint(
    app,
    startLinkEndpoint,
    async ({ input, session }) => ({ authorizationUrl: await startCodeFlow(context, input, session.id) }),
    options,
  );

  registerEndpoint(
    app,
    linkWithCodeEndpoint,
    async ({ input, session }) => {
      const { identity } = await redeemSignInCode(context, input, session.id);
      return linkIdentity(context, session.accountId, identity);
    },
    options,
  );

  registerEndpoint(
    app,
    createLinkNonceEndpoint,
    async ({ session }) => ({ nonce: await createNonce(context, session.id) }),
    options,
  );

  registerEndpoint(
    app,
    linkWithAppleTokenEndpoint,
    async ({ input, session }) =>
      linkIdentity(context, session.accountId, await redeemAppleCredential(context, input, session.id)),
    options,
  );
}

function registerDeletion(app: FastifyInstance, context: ServerContext): void {
  registerEndpoint(app, deleteAccountEndpoint, async ({ input, session, reply }) => {
    if (input.accountId !== session.accountId) {
      throw new HttpError(400, 'invalidInput', 'accountId must be the account of the session');
    }
    await deleteAccount(context, session.accountId);
    clearSessionCookie(context, reply);
    return {};
  });

  registerPublicEndpoint(
    app,
    getAccountStatusEndpoint,
    async ({ input }) => ({ exists: await hasAccount(context.controlDatabase, input.accountId) }),
    getSignInRouteOptions(context),
  );

  context.jobs.register(completeDeletionsJob, () => completeDeletions(context));
}

export function registerAccounts(app: FastifyInstance, context: ServerContext): void {
  registerLinking(app, context);
  registerDeletion(app, context);
}
