import { fastify } from 'fastify';

/**
 * Serves `addRoutes(app)` on loopback until the test ends. It requires the token of `authorizedFetch`, and
 * answers every request with `state.failure` while that is set.
 */
export async function startFakeApi(addRoutes) {
  const state = { accessToken: 'valid', failure: null };
  const app = fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${state.accessToken}`) {
      return reply.code(401).send();
    }
    if (state.failure !== null) {
      return reply
        .code(state.failure.status)
        .headers(state.failure.headers ?? {})
        .send(state.failure.body);
    }
  });
  addRoutes(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  function authorizedFetch(requestUrl, init) {
    const headers = new Headers(init.headers);
    headers.set('authorization', 'Bearer valid');
    return fetch(requestUrl, { ...init, headers });
  }
  return { url, state, authorizedFetch };
}
