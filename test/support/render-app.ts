import { openAccount } from '@planner/mobile/src/account/open-account';
import { saveSession } from '@planner/mobile/src/account/stored-session';
import { ServicesContext } from '@planner/mobile/src/platform/use-services';
import { act, renderRouter } from 'expo-router/testing-library';
import { createElement } from 'react';
import { createTestServices } from './create-test-services.ts';

export const TEST_SESSION = { accountId: '7b0c2f4e-3a51-4d8e-9c6f-1e2d3c4b5a69', token: 'test-token' };

/** Advances Jest's fake timers, and with them the app's clock. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app's routes with whatever session `services` has stored, as a launch of the app does. */
export async function launchApp(services, url = '/') {
  const wrapper = ({ children }) => createElement(ServicesContext, { value: services }, children);
  const view = await renderRouter('apps/mobile/src/app', { initialUrl: url, wrapper });
  await advanceTime(0);
  return view;
}

/**
 * Launches the app signed in, at `url`, with fake timers set to `now`. `seedDatabase` receives the
 * returned `context`, a second connection to the account's database, before the launch.
 */
export async function renderApp({
  url = '/',
  now = '2027-03-08T10:30:00Z',
  services = createTestServices(),
  session = TEST_SESSION,
  seedDatabase = undefined,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  await saveSession(services, session);
  const context = await openAccount(services, session);
  await seedDatabase?.(context);
  return { context, services, view: await launchApp(services, url) };
}
