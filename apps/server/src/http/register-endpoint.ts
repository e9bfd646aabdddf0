import { hasRequestBody, type Endpoint, type Schema } from '@planner/core/api/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { getSession } from '../auth/require-sessions.ts';
import type { ActiveSession } from '../auth/sessions.ts';
import { parseInput } from './parse-input.ts';

interface PublicCall<Input extends Schema> {
  input: Input['infer'];
  request: FastifyRequest;
  reply: FastifyReply;
}

interface AuthenticatedCall<Input extends Schema> extends PublicCall<Input> {
  session: ActiveSession;
}

type Handler<Call, Output extends Schema> = (call: Call) => Output['inferIn'] | Promise<Output['inferIn']>;

function addRoute<Input extends Schema, Output extends Schema>(
  app: FastifyInstance,
  endpoint: Endpoint<Input, Output>,
  handler: Handler<PublicCall<Input>, Output>,
  options: RouteShorthandOptions,
): void {
  app.route({
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    async handler(request, reply) {
      const input = parseInput(endpoint.input, hasRequestBody(endpoint) ? request.body : request.query);
      reply.header('cache-control', 'no-store');
      return await handler({ input, request, reply });
    },
  });
}

/** Serves `endpoint` to signed-in users. `handler` receives the validated input and the session. */
export function registerEndpoint<Input extends Schema, Output extends Schema>(
  app: FastifyInstance,
  endpoint: Endpoint<Input, Output>,
  handler: Handler<AuthenticatedCall<Input>, Output>,
  options: RouteShorthandOptions = {},
): void {
  addRoute(app, endpoint, (call) => handler({ ...call, session: getSession(call.request) }), options);
}

/** Serves `endpoint` without a session. */
export function registerPublicEndpoint<Input extends Schema, Output extends Schema>(
  app: FastifyInstance,
  endpoint: Endpoint<Input, Output>,
  handler: Handler<PublicCall<Input>, Output>,
  options: RouteShorthandOptions = {},
): void {
  addRoute(app, endpoint, handler, { ...options, config: { ...options.config, isPublic: true } });
}
