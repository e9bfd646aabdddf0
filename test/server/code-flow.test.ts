import { exchangeSignInCodeEndpoint } from '@planner/core/api/auth-endpoints';
import { MINUTE_MS } from '@planner/core/time/durations';
import { INVALID_IDENTITY_TOKENS } from '../support/invalid-identity-tokens.ts';
import { requestSignInCode, startSignIn, submitProviderPage } from '../support/sign-in.ts';
import { startTestServer } from '../support/start-test-server.ts';

const REFUSAL = { status: 400, code: 'signInRefused' };
const FORM = { accountName: 'first' };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function exchangeCode(input) {
  return server.publicApi.call(exchangeSignInCodeEndpoint, input);
}

function sendGoogleCallback(authorizationUrl, parameters) {
  const state = new URL(authorizationUrl).searchParams.get('state');
  const query = new URLSearchParams({ state, ...parameters });
  return fetch(`${server.url}/api/auth/callback/google?${query}`, { redirect: 'manual' });
}

describe.each(['apple', 'google'])('%s', (provider) => {
  test('a second sign-in returns the same account', async () => {
    const firstSession = await server.signIn({ provider, ...FORM });

    const secondSession = await server.signIn({ provider, ...FORM });

    expect(secondSession.accountId).toBe(firstSession.accountId);
  });

  test("cancelling on the provider's page returns error=cancelled", async () => {
    const { authorizationUrl } = await startSignIn(server.url, { provider });

    const redirectUrl = await submitProviderPage(authorizationUrl, { ...FORM, cancel: '' });

    expect(redirectUrl).toBe('dailyplanner://sign-in?error=cancelled');
  });

  test.each(INVALID_IDENTITY_TOKENS)('an identity token with %s is refused', async (_title, overrides) => {
    const { authorizationUrl } = await startSignIn(server.url, { provider });
    server.dependencies.fakeIssuers[provider].overrideNextToken(overrides);

    expect(await submitProviderPage(authorizationUrl, FORM)).toBe('dailyplanner://sign-in?error=refused');
  });
});

test('the Apple authorization URL requests form_post', async () => {
  const { authorizationUrl } = await startSignIn(server.url, { provider: 'apple' });

  expect(new URL(authorizationUrl).searchParams.get('response_mode')).toBe('form_post');
});

test.each([
  'https://other.example/sign-in',
  'http://localhost:8081.other.example/sign-in',
  'http://localhost:8081/sign-in?next=1',
  'http://localhost:8081/notes',
  'dailyplanner://sign-in/other',
  'other://sign-in',
])('returnUrl %s is refused', async (returnUrl) => {
  await expect(startSignIn(server.url, { returnUrl })).rejects.toMatchObject({ code: 'invalidInput' });
});

test('a reused sign-in code is refused', async () => {
  const input = await requestSignInCode(server.url, FORM);
  await exchangeCode(input);

  await expect(exchangeCode(input)).rejects.toMatchObject(REFUSAL);
});

test('only one of two concurrent exchanges of a sign-in code succeeds', async () => {
  const input = await requestSignInCode(server.url, FORM);

  const results = await Promise.allSettled([exchangeCode(input), exchangeCode(input)]);

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a sign-in code with another codeVerifier is refused', async () => {
  const { code } = await requestSignInCode(server.url, FORM);

  await expect(exchangeCode({ code, codeVerifier: 'x'.repeat(43) })).rejects.toMatchObject(REFUSAL);
});

test('a sign-in code is refused after 5 minutes', async () => {
  const input = await requestSignInCode(server.url, FORM);

  server.clock.advanceTime(5 * MINUTE_MS);

  await expect(exchangeCode(input)).rejects.toMatchObject(REFUSAL);
});

test('a callback after 15 minutes returns error=expired', async () => {
  const { authorizationUrl } = await startSignIn(server.url);

  server.clock.advanceTime(15 * MINUTE_MS);

  expect(await submitProviderPage(authorizationUrl, FORM)).toBe('dailyplanner://sign-in?error=expired');
});

test('a callback with a used state does not redirect', async () => {
  const { authorizationUrl } = await startSignIn(server.url);
  await submitProviderPage(authorizationUrl, FORM);

  const response = await sendGoogleCallback(authorizationUrl, { code: 'code' });

  expect(await response.text()).toBe('This sign-in has expired. Go back to the app and try again.');
});

test("a callback with the state of another provider's flow is refused", async () => {
  const { authorizationUrl } = await startSignIn(server.url, { provider: 'apple' });

  const response = await sendGoogleCallback(authorizationUrl, { code: 'code' });

  expect(response.status).toBe(400);
});

test.each([
  [{ code: 'unknown' }, 'dailyplanner://sign-in?error=refused'],
  [{ error: 'server_error' }, 'dailyplanner://sign-in?error=failed'],
])('a callback with %o redirects to %s', async (parameters, expectedUrl) => {
  const { authorizationUrl } = await startSignIn(server.url);

  const response = await sendGoogleCallback(authorizationUrl, parameters);

  expect(response.headers.get('location')).toBe(expectedUrl);
});

test('a flow started on one server finishes on another', async () => {
  const secondServer = await server.startSecondServer();
  const input = await requestSignInCode(secondServer.url, FORM);

  expect(await exchangeCode(input)).toMatchObject({ token: expect.stringMatching(/^[\w-]{43}$/) });
});
