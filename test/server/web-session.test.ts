import { DAY_MS } from '@planner/core/time/durations';
import { requestSignInCode } from '../support/sign-in.ts';
import { startTestServer, TEST_WEB_ORIGIN } from '../support/start-test-server.ts';

const OTHER_ORIGIN = 'https://other.example';

let server;
beforeAll(async () => {
  server = await startTestServer({ extendServer: ({ app }) => app.all('/api/private', () => ({})) });
});
afterAll(() => server.close());

async function signInFromBrowser(origin = TEST_WEB_ORIGIN) {
  const returnUrl = `${TEST_WEB_ORIGIN}/sign-in`;
  const body = await requestSignInCode(server.url, { accountName: 'first', returnUrl });
  return server.app.inject({ method: 'POST', url: '/api/auth/exchange', headers: { origin }, body });
}

async function getSessionCookies() {
  const [{ name, value }] = (await signInFromBrowser()).cookies;
  return { [name]: value };
}

test('a web sign-in sets an HttpOnly cookie', async () => {
  const response = await signInFromBrowser();

  expect(response.cookies).toMatchObject([{ name: 'planner-session', httpOnly: true, sameSite: 'Lax' }]);
});

test('a web sign-in keeps the token out of the response body', async () => {
  const response = await signInFromBrowser();

  expect(response.json().token).toBeNull();
});

test('a web sign-in from another origin is refused', async () => {
  expect(await signInFromBrowser(OTHER_ORIGIN)).toHaveProperty('statusCode', 403);
});

test.each([
  ['POST', { origin: TEST_WEB_ORIGIN }, 200],
  ['GET', {}, 200],
  ['POST', {}, 403],
  ['POST', { origin: 'null' }, 403],
  ['POST', { origin: OTHER_ORIGIN }, 403],
  ['GET', { origin: OTHER_ORIGIN }, 403],
  ['GET', { upgrade: 'websocket' }, 403],
])('%s with the cookie and headers %o has status %i', async (method, headers, expectedStatus) => {
  const cookies = await getSessionCookies();

  const response = await server.app.inject({ method, url: '/api/private', headers, cookies });

  expect(response.statusCode).toBe(expectedStatus);
});

test('renewing the session renews the cookie', async () => {
  const cookies = await getSessionCookies();
  server.clock.advanceTime(DAY_MS);

  const response = await server.app.inject({ url: '/api/private', cookies });

  expect(response.cookies).toMatchObject([{ value: cookies['planner-session'], maxAge: 7_776_000 }]);
});

test('sign-out clears the cookie', async () => {
  const request = { headers: { origin: TEST_WEB_ORIGIN }, cookies: await getSessionCookies() };

  const response = await server.app.inject({ ...request, method: 'DELETE', url: '/api/auth/session' });

  expect(response.cookies).toMatchObject([{ name: 'planner-session', value: '' }]);
});

test('CORS lets the web client read a 401 with credentials', async () => {
  const response = await server.app.inject({ url: '/api/private', headers: { origin: TEST_WEB_ORIGIN } });

  expect(response.headers).toMatchObject({
    'access-control-allow-origin': TEST_WEB_ORIGIN,
    'access-control-allow-credentials': 'true',
  });
});

test.each([
  [TEST_WEB_ORIGIN, TEST_WEB_ORIGIN],
  [OTHER_ORIGIN, undefined],
])('a preflight from %s allows %s', async (origin, expectedOrigin) => {
  const headers = { origin, 'access-control-request-method': 'DELETE' };

  const response = await server.app.inject({ method: 'OPTIONS', url: '/api/auth/session', headers });

  expect(response.statusCode).toBe(204);
  expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
});
