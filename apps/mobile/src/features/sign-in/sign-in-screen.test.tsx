import { createTestServices } from '@planner/test/create-test-services';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { launchApp, TEST_SESSION } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';

const SIGN_IN_ROUTES = {
  '/api/auth/start': () => ({ authorizationUrl: 'https://provider.example/authorize' }),
  '/api/auth/exchange': () => TEST_SESSION,
};

function createServices(routes = {}, browserResult = { code: 'sign-in-code' }) {
  const services = createTestServices({ fetch: createStubFetch({ ...SIGN_IN_ROUTES, ...routes }) });
  services.authBrowser.openUrl.mockResolvedValue(browserResult);
  return services;
}

test('a completed browser flow opens Today', async () => {
  await launchApp(createServices());

  await pressButton('Continue with Google');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('the code is exchanged with the verifier of its challenge', async () => {
  const startRoute = jest.fn(SIGN_IN_ROUTES['/api/auth/start']);
  const exchangeRoute = jest.fn(() => TEST_SESSION);
  await launchApp(createServices({ '/api/auth/start': startRoute, '/api/auth/exchange': exchangeRoute }));

  await pressButton('Continue with Google');

  await screen.findByRole('heading', { name: 'Today' });
  const codeChallenge = createHash('sha256')
    .update(exchangeRoute.mock.lastCall[0].codeVerifier)
    .digest('base64url');
  expect(startRoute).toHaveBeenCalledWith(expect.objectContaining({ codeChallenge }));
});

test('the return link signs in after the app was terminated behind the browser', async () => {
  const services = createServices({}, null);
  const view = await launchApp(services);
  await pressButton('Continue with Google');
  await view.unmount();

  await launchApp(services, '/sign-in?code=sign-in-code');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test("native Sign in with Apple sends the identity token with the server's nonce", async () => {
  const appleRoute = jest.fn(() => TEST_SESSION);
  const services = createServices({
    '/api/auth/nonce': () => ({ nonce: 'n1' }),
    '/api/auth/apple': appleRoute,
  });
  services.requestAppleCredential = async (nonce) => ({
    identityToken: `token-${nonce}`,
    authorizationCode: 'c1',
  });
  await launchApp(services);

  await pressButton('Continue with Apple');

  await screen.findByRole('heading', { name: 'Today' });
  expect(appleRoute).toHaveBeenCalledWith({
    identityToken: 'token-n1',
    authorizationCode: 'c1',
    nonce: 'n1',
  });
});

test('an unreachable server shows an inline error', async () => {
  await launchApp(createTestServices());

  await pressButton('Continue with Google');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach the server/);
});

test('a refused code keeps the user on Sign-in', async () => {
  const refuseCode = () => ({ status: 401, code: 'unauthorized', message: 'The code is unknown' });
  await launchApp(createServices({ '/api/auth/exchange': refuseCode }));

  await pressButton('Continue with Google');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t sign you in/);
});

test('Retry repeats the failed attempt', async () => {
  const services = createServices();
  services.authBrowser.openUrl.mockResolvedValueOnce({ error: 'failed' });
  await launchApp(services);
  await pressButton('Continue with Google');

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a cancelled flow shows no error', async () => {
  await launchApp(createServices({}, { error: 'cancelled' }));

  await pressButton('Continue with Google');

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(screen.queryByRole('alert')).toBeNull();
});
