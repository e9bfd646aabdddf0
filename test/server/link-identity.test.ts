import {
  createLinkNonceEndpoint,
  linkWithAppleTokenEndpoint,
  linkWithCodeEndpoint,
  listIdentitiesEndpoint,
  startLinkEndpoint,
} from '@planner/core/api/account-endpoints';
import { exchangeAppleTokenEndpoint, exchangeSignInCodeEndpoint } from '@planner/core/api/auth-endpoints';
import { createRandomToken, hashToken } from '@planner/server/crypto/tokens';
import { randomUUID } from 'node:crypto';
import { requestSignInCode, submitProviderPage } from '../support/sign-in.ts';
import { startTestServer } from '../support/start-test-server.ts';

const REFUSAL = { status: 400, code: 'signInRefused' };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function requestLinkCode({ api }, { provider = 'apple', accountName = randomUUID() } = {}) {
  const codeVerifier = createRandomToken();
  const { authorizationUrl } = await api.call(startLinkEndpoint, {
    provider,
    codeChallenge: hashToken(codeVerifier),
    returnUrl: 'dailyplanner://settings/sign-in-methods',
  });
  const redirectUrl = await submitProviderPage(authorizationUrl, { accountName });
  return { code: new URL(redirectUrl).searchParams.get('code'), codeVerifier };
}

async function linkProvider(user, options?) {
  return user.api.call(linkWithCodeEndpoint, await requestLinkCode(user, options));
}

async function requestLinkCredential({ api }) {
  const { nonce } = await api.call(createLinkNonceEndpoint, {});
  const body = { nonce, accountName: randomUUID() };
  const response = await server.app.inject({ method: 'POST', url: '/dev/oidc/apple/native', body });
  return { ...response.json(), nonce };
}

test('a linked identity signs in to the same account', async () => {
  const user = await server.signIn();
  const identity = { provider: 'apple', accountName: randomUUID() };

  await linkProvider(user, identity);

  expect(await server.signIn(identity)).toMatchObject({ accountId: user.accountId });
});

test('native Sign in with Apple links an identity', async () => {
  const user = await server.signIn();

  await user.api.call(linkWithAppleTokenEndpoint, await requestLinkCredential(user));

  expect(await user.api.call(listIdentitiesEndpoint, {})).toMatchObject({
    identities: [{ provider: 'apple' }, { provider: 'google' }],
  });
});

test('an identity that has its own account stays there', async () => {
  const identity = { provider: 'apple', accountName: randomUUID() };
  const { accountId } = await server.signIn(identity);

  expect(await linkProvider(await server.signIn(), identity)).toEqual({ outcome: 'identityInUse' });
  expect(await server.signIn(identity)).toMatchObject({ accountId });
});

test('a second identity of one provider is not linked', async () => {
  const user = await server.signIn({ provider: 'google' });

  expect(await linkProvider(user, { provider: 'google' })).toEqual({ outcome: 'providerAlreadyLinked' });
});

describe.each([
  ['code', requestLinkCode, linkWithCodeEndpoint, exchangeSignInCodeEndpoint],
  ['nonce', requestLinkCredential, linkWithAppleTokenEndpoint, exchangeAppleTokenEndpoint],
])('a link %s', (_name, requestInput, linkEndpoint, signInEndpoint) => {
  test('is refused in another session of the same account', async () => {
    const accountName = randomUUID();
    const input = await requestInput(await server.signIn({ accountName }));
    const { api } = await server.signIn({ accountName });

    await expect(api.call(linkEndpoint, input)).rejects.toMatchObject(REFUSAL);
  });

  test('cannot sign in', async () => {
    const input = await requestInput(await server.signIn());

    await expect(server.publicApi.call(signInEndpoint, input)).rejects.toMatchObject(REFUSAL);
  });
});

test('a sign-in code cannot link', async () => {
  const { api } = await server.signIn();
  const input = await requestSignInCode(server.url, { provider: 'apple' });

  await expect(api.call(linkWithCodeEndpoint, input)).rejects.toMatchObject(REFUSAL);
});
