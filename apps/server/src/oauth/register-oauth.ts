import { startOAuthEndpoint } from '@planner/core/api/oauth-endpoints';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { parseInput } from '../http/parse-input.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import type { ServerContext } from '../server-context.ts';
import { getCallbackRedirectUrl, OAUTH_CALLBACK_PATH, startOAuthFlow } from './oauth-flow.ts';
import { revokeGrant, revokeGrantJob } from './revoke-grants.ts';

const callbackQuerySchema = type({ 'state?': 'string', 'code?': 'string', 'error?': 'string' });

export function registerOAuth(app: FastifyInstance, context: ServerContext): void {
  registerEndpoint(app, startOAuthEndpoint, async ({ session, input }) => ({
    authorizationUrl: await startOAuthFlow(context, session, input),
  }));

  app.get(OAUTH_CALLBACK_PATH, { config: { isPublic: true } }, ({ query }, reply) => {
    const redirectUrl = getCallbackRedirectUrl(context, parseInput(callbackQuerySchema, query));
    return redirectUrl === null
      ? reply.code(400).send('This link isn’t valid. Go back to the app and try again.')
      : reply.redirect(redirectUrl, 303);
  });

  context.jobs.register(revokeGrantJob, (reference) => revokeGrant(context, reference));
}
