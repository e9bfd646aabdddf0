import formBody from '@fastify/formbody';
import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import { type } from 'arktype';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { parseInput } from '../http/parse-input.ts';
import type { ServerContext } from '../server-context.ts';
import { finishCodeFlow, getCallbackPath } from './code-flow.ts';

const callbackParametersSchema = type({ '[string]': 'string' });

/** Adds the routes to which the providers send the user's browser. */
export async function registerCallbackRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  async function handleCallback(provider: AuthProvider, data: unknown, reply: FastifyReply) {
    const parameters = new URLSearchParams(parseInput(callbackParametersSchema, data));
    const redirectUrl = await finishCodeFlow(context, provider, parameters);
    return redirectUrl === null
      ? reply.code(400).send('This sign-in has expired. Go back to the app and try again.')
      : reply.redirect(redirectUrl, 303);
  }

  // The scope keeps form bodies, which any site can make a browser send, away from the other routes.
  await app.register(async (scope) => {
    await scope.register(formBody);
    const options = { config: { isPublic: true } };
    scope.get(getCallbackPath('google'), options, ({ query }, reply) =>
      handleCallback('google', query, reply),
    );
    scope.post(getCallbackPath('apple'), options, ({ body }, reply) => handleCallback('apple', body, reply));
  });
}
