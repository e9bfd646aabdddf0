import { reservePort } from '@planner/dev-server/reserve-port';
import { createAppleProvider } from '@planner/server/auth/providers/create-apple-provider';
import { createGoogleProvider } from '@planner/server/auth/providers/create-google-provider';
import { createEmulator } from 'emulate';
import { exportPKCS8, generateKeyPair } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { postForm, readFormFields } from '../support/sign-in.ts';

// The dev provider shares its assumptions with the adapters. These two simulators are independent of both.

const request = { redirectUri: 'https://planner.example/callback', state: 'state', nonce: 'nonce' };

async function fetchMetadata(issuerUrl) {
  const response = await fetch(`${issuerUrl}/.well-known/openid-configuration`);
  return response.json();
}

async function startAppleEmulator() {
  const { port, releasePort } = await reservePort();
  await releasePort();
  const emulator = await createEmulator({ service: 'apple', port, baseUrl: `http://127.0.0.1:${port}` });
  onTestFinished(() => emulator.close());
  return emulator;
}

test('the Apple adapter completes a form_post flow against the emulate package', async () => {
  const emulator = await startAppleEmulator();
  const { privateKey } = await generateKeyPair('ES256', { extractable: true });
  const apple = createAppleProvider({
    metadata: await fetchMetadata(emulator.url),
    teamId: 'team',
    bundleId: 'app',
    servicesId: 'web',
    keyId: 'key',
    privateKey: await exportPKCS8(privateKey),
  });
  const signInPage = await fetch(apple.getAuthorizationUrl(request));
  const formPostPage = await postForm(
    `${emulator.url}/auth/authorize/callback`,
    readFormFields(await signInPage.text()),
  );

  const identity = await apple.exchangeCode(request, readFormFields(await formPostPage.text()));

  expect(identity).toMatchObject({ email: 'testuser@icloud.com', refreshToken: expect.any(String) });
});

test('the Google adapter completes a code flow against oauth2-mock-server', async () => {
  const mockServer = new OAuth2Server();
  await mockServer.issuer.keys.generate('RS256');
  await mockServer.start(0, '127.0.0.1');
  onTestFinished(() => mockServer.stop());
  const metadata = await fetchMetadata(mockServer.issuer.url);
  const google = createGoogleProvider({ metadata, clientId: 'client', clientSecret: 'secret' });
  const redirect = await fetch(google.getAuthorizationUrl(request), { redirect: 'manual' });

  const identity = await google.exchangeCode(request, new URL(redirect.headers.get('location')).searchParams);

  expect(identity).toMatchObject({ provider: 'google', subject: 'johndoe' });
});
