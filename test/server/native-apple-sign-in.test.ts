import { createNonceEndpoint, exchangeAppleTokenEndpoint } from '@planner/core/api/auth-endpoints';
import { MINUTE_MS } from '@planner/core/time/durations';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { INVALID_IDENTITY_TOKENS } from '../support/invalid-identity-tokens.ts';
import { startTestServer } from '../support/start-test-server.ts';

const REFUSAL = { status: 400, code: 'signInRefused' };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function requestCredential(fields = {}) {
  const body = { accountName: 'first', ...(await server.publicApi.call(createNonceEndpoint, {})), ...fields };
  const response = await server.app.inject({ method: 'POST', url: '/dev/oidc/apple/native', body });
  return { ...response.json(), nonce: body.nonce };
}

function exchangeCredential(credential) {
  return server.publicApi.call(exchangeAppleTokenEndpoint, credential);
}

test('native sign-in and the code flow reach the same account', async () => {
  const { accountId } = await server.signIn({ provider: 'apple', accountName: 'first' });

  expect(await exchangeCredential(await requestCredential())).toMatchObject({ accountId });
});

test.each(INVALID_IDENTITY_TOKENS)('an identity token with %s is refused', async (_title, overrides) => {
  server.dependencies.fakeIssuers.apple.overrideNextToken(overrides);
  const { identityToken, nonce } = await requestCredential();
  const { authorizationCode } = await requestCredential({ nonce });

  await expect(exchangeCredential({ identityToken, authorizationCode, nonce })).rejects.toMatchObject(
    REFUSAL,
  );
});

test('an unsigned identity token is refused', async () => {
  const credential = await requestCredential();
  const identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode();

  await expect(exchangeCredential({ ...credential, identityToken })).rejects.toMatchObject(REFUSAL);
});

test('a reused nonce is refused', async () => {
  const credential = await requestCredential();
  await exchangeCredential(credential);

  const secondCredential = await requestCredential({ nonce: credential.nonce });

  await expect(exchangeCredential(secondCredential)).rejects.toMatchObject(REFUSAL);
});

test('a nonce that the server did not issue is refused', async () => {
  const credential = await requestCredential({ nonce: 'chosen-by-client' });

  await expect(exchangeCredential(credential)).rejects.toMatchObject(REFUSAL);
});

test('a nonce is refused after 15 minutes', async () => {
  const credential = await requestCredential();

  server.clock.advanceTime(15 * MINUTE_MS);

  await expect(exchangeCredential(credential)).rejects.toMatchObject(REFUSAL);
});

test("another user's authorization code is refused", async () => {
  const credential = await requestCredential();
  const { authorizationCode } = await requestCredential({ accountName: 'second' });

  await expect(exchangeCredential({ ...credential, authorizationCode })).rejects.toMatchObject(REFUSAL);
});

test('the refresh token is stored encrypted, with its client id', async () => {
  const { controlDatabase, credentialCipher } = server.context;

  await exchangeCredential(await requestCredential());

  const identity = await controlDatabase.selectFrom('identities').selectAll().executeTakeFirst();
  expect(identity.clientId).toBe('dev.planner.app');
  expect(credentialCipher.decrypt(identity.encryptedRefreshToken)).toMatch(/^refresh-/);
});

test('revokeRefreshToken authenticates with a signed client secret', async () => {
  await server.context.identityProviders.apple.revokeRefreshToken('dev.planner.app', 'refresh-token');

  expect(server.dependencies.fakeIssuers.apple.revokedTokens).toEqual(['refresh-token']);
});
