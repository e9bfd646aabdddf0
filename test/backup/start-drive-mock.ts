import express from 'express';
import { createApp } from 'google-drive-mock';
import { once } from 'node:events';

const PROPERTY_QUERY_PATTERN = /appProperties has \{ key='(\w+)' and value='([^']*)' \}/;

/** google-drive-mock ignores `appProperties` conditions, so this applies them to its results. */
function filterByProperty(request, response, next) {
  const [, key, value] = PROPERTY_QUERY_PATTERN.exec(request.query.q) ?? [];
  if (key !== undefined) {
    const sendJson = response.json.bind(response);
    response.json = ({ files }) =>
      sendJson({ files: files.filter((file) => file.appProperties?.[key] === value) });
    // Without `fields`, the mock's results include appProperties.
    request.url = `${request.path}?${new URLSearchParams({ q: request.query.q })}`;
  }
  next();
}

/** Serves google-drive-mock on loopback until the test ends. `state.failure` answers uploads while it is set. */
export async function startDriveMock() {
  const state = { failure: null };
  const server = express()
    .use('/upload', (_request, response, next) =>
      state.failure === null
        ? next()
        : response.status(state.failure.status).set(state.failure.headers).json(state.failure.body),
    )
    .get('/drive/v3/files', filterByProperty)
    .use(createApp())
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${server.address().port}`;

  /** Sends a request for any origin to the mock. */
  function authorizedFetch(url, init = {}) {
    const { pathname, search } = new URL(url, origin);
    const headers = new Headers(init.headers);
    headers.set('authorization', 'Bearer valid-token');
    return fetch(origin + pathname + search, { ...init, headers });
  }
  return { state, authorizedFetch };
}
