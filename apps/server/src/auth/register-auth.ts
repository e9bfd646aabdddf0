import {
  createNonceEndpoint,
  exchangeAppleTokenEndpoint,
  exchangeSignInCodeEndpoint,
  signOutEndpoint,
  startSignInEndpoint,
} from '@planner/core/api/auth-endpoints';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { findOrCreateAccount } from '../accounts/find-or-create-account.ts';
import { limitRate } from '../http/limit-rate.ts';
import { registerEndpoint, registerPublicEndpoint } from '../http/register-endpoint.ts';
import type { ServerContext } from '../server-context.ts';
import { startCodeFlow } from './code-flow.ts';
import { deleteExpiredAuthRows, deleteExpiredAuthRowsJob } from './delete-expired-auth-rows.ts';
import type { VerifiedIdentity } from './identity-provider.ts';
import { createNonce, redeemAppleCredential } from './native-apple-sign-in.ts';
import { registerCallbackRoutes } from './register-callback-routes.ts';
import { assertWebOrigin, clearSessionCookie, setSessionCookie } from './session-cookie.ts';
import { createSession, revokeSession } from './sessions.ts';
import { redeemSignInCode } from './sign-in-codes.ts';

async function signIn(context: ServerContext, identity: VerifiedIdentity) {
  const accountId = await findOrCreateAccount(context, identity);
  return { accountId, token: await createSession(context, accountId) };
}

export function getSignInRouteOptions(context: ServerContext): RouteShorthandOptions {
  return limitRate(context.maxSignInRequestsPerMinute);
}

export async function registerAuth(app: FastifyInstance, context: ServerContext): Promise<void> {
  const options = getSignInRouteOptions(context);

  registerPublicEndpoint(
    app,
    startSignInEndpoint,
    async ({ input }) => ({ authorizationUrl: await startCodeFlow(context, input, null) }),
    options,
  );

  await registerCallbackRoutes(app, context);

  registerPublicEndpoint(
    app,
    exchangeSignInCodeEndpoint,
    async ({ input, request, reply }) => {
      const { identity, isWeb } = await redeemSignInCode(context, input, null);
      if (!isWeb) {
        return signIn(context, identity);
      }
      assertWebOrigin(context, request);
      const { accountId, token } = await signIn(context, identity);
      setSessionCookie(context, reply, token);
      return { accountId, token: null };
    },
    options,
  );

  registerPublicEndpoint(
    app,
    createNonceEndpoint,
    async () => ({ nonce: await createNonce(context, null) }),
    options,
  );

  registerPublicEndpoint(
    app,
    exchangeAppleTokenEndpoint,
    async ({ input }) => signIn(context, await redeemAppleCredential(context, input, null)),
    options,
  );

  registerEndpoint(app, signOutEndpoint, async ({ session, reply }) => {
    await revokeSession(context, session);
    clearSessionCookie(context, reply);
    return {};
  });

  context.jobs.register(deleteExpiredAuthRowsJob, () => deleteExpiredAuthRows(context));
}
