import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from '../http/http-error.ts';
import type { ServerContext } from '../server-context.ts';
import { assertWebOrigin, readSessionCookie, setSessionCookie } from './session-cookie.ts';
import { findSession, renewSession, type ActiveSession } from './sessions.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Serves the route without a session. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** Null on a public route. */
    session: ActiveSession | null;
  }
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

async function authenticateRequest(
  context: ServerContext,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<ActiveSession> {
  const bearerToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  const token = bearerToken ?? readSessionCookie(context, request);
  if (token === undefined) {
    throw new HttpError(401, 'unauthorized', 'A bearer token or session cookie is required');
  }
  const isCookieSession = bearerToken === undefined;
  if (isCookieSession) {
    assertWebOrigin(context, request);
  }
  const session = await findSession(context, token);
  if (session === undefined) {
    throw new HttpError(401, 'unauthorized', 'The session is unknown, expired or revoked');
  }
  const isRenewed = await renewSession(context, session);
  if (isRenewed && isCookieSession) {
    setSessionCookie(context, reply, token);
  }
  return session;
}

/** Makes every route, WebSocket upgrades included, require a session unless it sets `config.isPublic`. */
export function requireSessions(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('session', null);
  // preParsing runs after the plugins' onRequest hooks and before the body is read.
  app.addHook('preParsing', async (request, reply) => {
    if (!request.is404 && !request.routeOptions.config.isPublic) {
      request.session = await authenticateRequest(context, request, reply);
    }
  });
}

/** Makes public each route that is later added to `scope`, for plugins that declare their own routes. */
export function markRoutesPublic(scope: FastifyInstance): void {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, isPublic: true };
  });
}

export function getSession(request: FastifyRequest): ActiveSession {
  if (request.session === null) {
    throw new Error(`Route ${request.routeOptions.url} is public and has no session`);
  }
  return request.session;
}
