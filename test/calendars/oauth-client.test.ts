import { createOAuthClient } from '@planner/server/oauth/create-oauth-client';
import { OAuth2Server } from 'oauth2-mock-server';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';

const oauthServer = new OAuth2Server();
let client;
beforeAll(async () => {
  await oauthServer.issuer.keys.generate('RS256');
  await oauthServer.start(0, '127.0.0.1');
  const issuer = (oauthServer.issuer.url = `http://127.0.0.1:${oauthServer.address().port}`);
  client = createOAuthClient({
    metadata: {
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      revocation_endpoint: `${issuer}/revoke`,
    },
    clientId: 'client',
    clientSecret: 'secret',
    scopes: ['events', 'calendars'],
    hasGranularConsent: true,
  });
});
afterAll(() => oauthServer.stop());

async function requestCode() {
  const redirectUri = 'https://planner.example/api/oauth/callback';
  const codeVerifier = randomPKCECodeVerifier();
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);
  const response = await fetch(client.getAuthorizationUrl({ redirectUri, state: 'state', codeChallenge }), {
    redirect: 'manual',
  });
  return {
    redirectUri,
    codeVerifier,
    code: new URL(response.headers.get('location')).searchParams.get('code'),
  };
}

function setGrantedScope(scope) {
  oauthServer.service.once('beforeResponse', (response) => Object.assign(response.body, { scope }));
}

test('a code and its PKCE verifier are exchanged for tokens', async () => {
  setGrantedScope('calendars events');

  expect(await client.exchangeCode(await requestCode())).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    expiresInSeconds: 3600,
  });
});

test('a consent that withholds a scope is refused', async () => {
  setGrantedScope('calendars');

  await expect(client.exchangeCode(await requestCode())).rejects.toThrow('did not grant the scope events');
});

test.each([
  ['invalid_grant', 'ReauthRequiredError'],
  ['invalid_client', 'ResponseBodyError'],
])('a refresh that fails with %s throws %s', async (error, name) => {
  oauthServer.service.once('beforeResponse', (response) =>
    Object.assign(response, { statusCode: 400, body: { error } }),
  );

  await expect(client.refreshTokens('token')).rejects.toMatchObject({ name });
});

test('revokeTokens calls the revocation endpoint', async () => {
  const onRevoke = vi.fn();
  oauthServer.service.once('beforeRevoke', onRevoke);

  await client.revokeTokens({ accessToken: 'access', refreshToken: 'refresh' });

  expect(onRevoke).toHaveBeenCalledOnce();
});
