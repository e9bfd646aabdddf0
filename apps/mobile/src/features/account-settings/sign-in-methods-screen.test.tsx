import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { launchApp, renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const SCREEN_URL = '/settings/sign-in-methods';
const GOOGLE_IDENTITY = { provider: 'google', email: 'google@example.com' };
const APPLE_IDENTITY = { provider: 'apple', email: 'apple@example.com' };

async function renderScreen({ routes = {}, browserResult = { code: 'link-code' }, overrides = {} } = {}) {
  const identities = [GOOGLE_IDENTITY];
  const linkRoute = jest.fn(() => {
    identities.push(APPLE_IDENTITY);
    return { outcome: 'linked' };
  });
  const fetch = createStubFetch({
    '/api/account/identities': () => ({ identities }),
    '/api/account/link/start': () => ({ authorizationUrl: 'https://provider.example/authorize' }),
    '/api/account/link/nonce': () => ({ nonce: 'n1' }),
    '/api/account/link/exchange': linkRoute,
    '/api/account/link/apple': linkRoute,
    ...routes,
  });
  const services = createTestServices({ fetch, ...overrides });
  services.authBrowser.openUrl.mockResolvedValue(browserResult);
  return { ...(await renderApp({ url: SCREEN_URL, services })), linkRoute };
}

test('a completed browser flow lists the linked identity', async () => {
  await renderScreen();

  await pressButton('Continue with Apple');

  expect(await screen.findByText('apple@example.com')).toBeOnTheScreen();
});

test('native Sign in with Apple links with the nonce of the session', async () => {
  const credential = { identityToken: 't1', authorizationCode: 'c1' };
  const { linkRoute } = await renderScreen({ overrides: { requestAppleCredential: async () => credential } });

  await pressButton('Continue with Apple');

  await screen.findByText('apple@example.com');
  expect(linkRoute).toHaveBeenCalledWith({ ...credential, nonce: 'n1' });
});

test('the return link completes the flow after the app was terminated', async () => {
  const { services, view } = await renderScreen({ browserResult: null });
  await pressButton('Continue with Apple');
  await view.unmount();

  await launchApp(services, `${SCREEN_URL}?code=link-code`);

  expect(await screen.findByText('apple@example.com')).toBeOnTheScreen();
});

test('a code that arrives as a deep link and as the browser result is redeemed once', async () => {
  const browser = Promise.withResolvers();
  const { linkRoute } = await renderScreen({ browserResult: browser.promise });
  await pressButton('Continue with Apple');

  await act(async () => {
    router.navigate(`${SCREEN_URL}?code=link-code`);
    browser.resolve({ code: 'link-code' });
  });

  await screen.findByText(/^Linked/);
  expect(linkRoute).toHaveBeenCalledTimes(1);
});

test('a return link without a pending flow sends nothing', async () => {
  const { linkRoute } = await renderScreen();

  await act(async () => router.navigate(`${SCREEN_URL}?code=foreign-code`));

  await screen.findByRole('button', { name: 'Continue with Apple' });
  expect(linkRoute).not.toHaveBeenCalled();
});

test.each([
  [{ outcome: 'identityInUse' }, /already has its own planner/],
  [{ status: 400, code: 'signInRefused', message: 'code is expired' }, /wasn’t linked. Please try again/],
])('the response %j is explained', async (response, expectedText) => {
  await renderScreen({ routes: { '/api/account/link/exchange': () => response } });

  await pressButton('Continue with Apple');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Retry loads the identities after a network failure', async () => {
  const listRoute = jest.fn(() => ({ identities: [GOOGLE_IDENTITY] })).mockRejectedValueOnce(new TypeError());
  await renderScreen({ routes: { '/api/account/identities': listRoute } });

  await pressButton('Retry');

  expect(await screen.findByText('google@example.com')).toBeOnTheScreen();
});
