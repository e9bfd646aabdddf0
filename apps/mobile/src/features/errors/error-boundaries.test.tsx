import { createTestServices } from '@planner/test/create-test-services';
import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { screen } from '@testing-library/react-native';
import * as failureToasts from '../../store/use-failure-toasts';
import * as linkProvider from '../account-settings/use-link-provider';
import * as dayItems from '../today/use-day-items';

const RENDER_ERROR = new Error('Render failure');

/** Launches the app at `url` with a hook that throws. */
async function renderFailingApp(hookModule, hookName, url = '/') {
  const hook = jest.spyOn(hookModule, hookName).mockImplementation(() => {
    throw RENDER_ERROR;
  });
  const services = createTestServices({ reportError: jest.fn() });
  await renderApp({ url, services });
  await screen.findByText('Something went wrong');
  hook.mockRestore();
  return services;
}

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

test('a render error is reported', async () => {
  const services = await renderFailingApp(dayItems, 'useDayItems');

  expect(services.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('a failed stack screen leads back to Today', async () => {
  await renderFailingApp(linkProvider, 'useLinkProvider', '/settings/sign-in-methods');

  await pressButton('Back to Today');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test.each([
  ['tab', dayItems, 'useDayItems'],
  ['layout', failureToasts, 'useFailureToasts'],
])('a failed %s renders again after Try again', async (_title, hookModule, hookName) => {
  await renderFailingApp(hookModule, hookName);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
