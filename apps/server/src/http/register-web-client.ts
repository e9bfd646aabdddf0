import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import path from 'node:path';
import { markRoutesPublic } from '../auth/require-sessions.ts';
import type { HttpDependencies } from './http-dependencies.ts';

const API_URL_PATTERN = /^\/api([/?]|$)/;

/** Serves the web export, a single-page app, when `webDirectory` is set. Its files are listed at start-up. */
export async function registerWebClient(
  app: FastifyInstance,
  { webDirectory }: HttpDependencies,
): Promise<void> {
  if (webDirectory === undefined) {
    return;
  }
  // The names of these files contain a hash of their content.
  const immutablePrefix = path.join(webDirectory, '_expo', 'static', path.sep);

  await app.register(async (scope) => {
    markRoutesPublic(scope);
    await scope.register(staticFiles, {
      root: webDirectory,
      wildcard: false,
      cacheControl: false,
      setHeaders(reply, filePath) {
        const isImmutable = filePath.startsWith(immutablePrefix);
        reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
    scope.get('/*', ({ url, headers }, reply) => {
      const isPageRequest = !API_URL_PATTERN.test(url) && headers.accept?.includes('text/html');
      return isPageRequest ? reply.sendFile('index.html') : reply.callNotFound();
    });
  });
}
