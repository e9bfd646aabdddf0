import { createNonceEndpoint } from '@planner/core/api/auth-endpoints';
import { registerEndpoint } from '@planner/server/http/register-endpoint';
import { type } from 'arktype';
import { sql } from 'kysely';
import { startTestServer } from '../support/start-test-server.ts';

const MARKER = 'private-marker';

function addFailingRoutes({ app, context }) {
  const endpoint = { method: 'POST', path: '/api/count', input: type({ count: 'number' }), output: type({}) };
  registerEndpoint(app, endpoint, () => ({}), { bodyLimit: 100 });
  app.post('/api/database-error', () => sql`select ${MARKER}::uuid`.execute(context.controlDatabase));
  app.post('/api/schema-error', () => type("'other'").assert(MARKER));
  app.post('/api/provider-error', () =>
    Promise.reject(Object.assign(new Error(MARKER), { statusCode: 401 })),
  );
}

let server;
let user;
beforeAll(async () => {
  server = await startTestServer({
    extendServer: addFailingRoutes,
    overrides: { maxSignInRequestsPerMinute: 1 },
  });
  user = await server.signIn();
});
afterAll(() => server.close());

function postJson(path, body) {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
  return fetch(`${server.url}${path}?query=${MARKER}`, { method: 'POST', headers, body });
}

describe.each([
  ['invalid input', '/api/count', `{"count":"${MARKER}"}`, 400, 'invalidInput'],
  ['malformed JSON', '/api/count', MARKER, 400, 'invalidRequest'],
  ['a malformed URL', `/api/${MARKER}%E0`, '{}', 400, 'invalidRequest'],
  ['an unknown route', `/api/${MARKER}`, '{}', 404, 'notFound'],
  ['an oversized body', '/api/count', `"${MARKER.repeat(10)}"`, 413, 'bodyTooLarge'],
  ['a PostgreSQL error', '/api/database-error', '{}', 500, 'internal'],
  ['a failed assertion', '/api/schema-error', '{}', 500, 'internal'],
  ["a provider's 401", '/api/provider-error', '{}', 500, 'internal'],
])('%s', (_title, path, body, expectedStatus, expectedCode) => {
  test(`gets ${expectedStatus} ${expectedCode} without user content`, async () => {
    const response = await postJson(path, body);

    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toEqual({
      code: expectedCode,
      message: expect.not.stringContaining(MARKER),
    });
  });

  test('is logged without user content or the token', async () => {
    await postJson(path, body);

    expect(server.logLines.join('')).not.toMatch(new RegExp(`${MARKER}|${user.token}`));
  });
});

test('the response to invalid input names the field', async () => {
  const response = await postJson('/api/count', '{}');

  expect(await response.json()).toMatchObject({ message: 'count is missing or invalid' });
});

test('an unexpected error reaches reportError with its route', async () => {
  await postJson('/api/database-error', '{}');

  expect(server.reportedErrors.at(-1)).toMatchObject({
    error: { code: '22P02' },
    source: 'POST /api/database-error',
  });
});

test('an error passed directly to the logger keeps its code but not its message', () => {
  server.app.log.error(Object.assign(new Error(`first line\n    at ${MARKER}`), { code: 'E_EXAMPLE' }));

  expect(server.logLines.at(-1)).toContain('E_EXAMPLE');
  expect(server.logLines.at(-1)).not.toContain(MARKER);
});

test('a sign-in request over the rate limit gets 429 with Retry-After', async () => {
  await server.publicApi.call(createNonceEndpoint, {});

  await expect(server.publicApi.call(createNonceEndpoint, {})).rejects.toMatchObject({
    status: 429,
    code: 'rateLimited',
    retryAfterMs: expect.any(Number),
  });
});
