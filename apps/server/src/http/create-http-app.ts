import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@planner/core/time/durations';
import { fastify, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { createLoggerOptions } from '../logging/create-logger-options.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { createHelmetOptions } from './create-helmet-options.ts';
import { HttpError, sendHttpError } from './http-error.ts';

const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Without this, a request that finishes during shutdown delays it by the whole keep-alive timeout. */
function disableKeepAliveOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}

/** Returns Fastify with the plugins that every route shares. */
export async function createHttpApp(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const app = fastify({
    logger: createLoggerOptions(dependencies.log),
    trustProxy: dependencies.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The databases close last, so a request that arrives during shutdown can still be served.
    return503OnClosing: false,
    // Fastify's own response quotes the URL.
    frameworkErrors(_error, _request, reply) {
      sendHttpError(reply, new HttpError(400, 'invalidRequest', 'The URL is malformed'));
    },
  });
  disableKeepAliveOnClose(app);
  // @fastify/helmet would parse the options again for each request.
  const setSecurityHeaders = helmet(createHelmetOptions(dependencies));
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(cookie);
  await app.register(cors, {
    origin: dependencies.webOrigins,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  // A route opts in with `config.rateLimit`. The hook runs after the session check.
  await app.register(rateLimit, {
    global: false,
    hook: 'preParsing',
    keyGenerator: (request) => request.session?.accountId ?? request.ip,
    errorResponseBuilder: (_request, { max }) =>
      new HttpError(429, 'rateLimited', `The limit of ${max} requests is exceeded`),
  });
  return app;
}
