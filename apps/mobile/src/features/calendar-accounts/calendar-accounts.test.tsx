import { createFakeDeviceCalendarStore } from '@planner/test/create-fake-device-calendar-store';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { insertTestEvent } from '@planner/test/insert-test-event';
import { pressAlertButton } from '@planner/test/native-dialogs';
import { launchApp, renderApp } from '@planner/test/render-app';
import { pressButton, typeText } from '@planner/test/screen-actions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

const url = '/settings/calendars';
const CALLBACK_URL = '/connected?code=code-1&state=state-1';
const DENTIST = { title: 'Dentist', start: '2027-03-08T12:00:00.000Z', end: '2027-03-08T13:00:00.000Z' };
const CONNECTION = {
  id: 'connection',
  provider: 'google',
  accountLabel: 'user@example.com',
  status: 'ok',
  lastSyncAt: null,
};

/** Returns services whose server has `server.connections`, and adds CONNECTION when a code is redeemed. */
function createServices(routes = {}) {
  const server = { connections: [] };
  const redeemCode = jest.fn(() => {
    server.connections = [CONNECTION];
    return { connectionId: CONNECTION.id };
  });
  const emptyPage = { calendars: [], events: [], deletedEventIds: [], cursor: '0', hasMore: false };
  const fetch = createStubFetch({
    '/api/oauth/start': () => ({ authorizationUrl: 'https://consent.example' }),
    '/api/calendars/connections/oauth': redeemCode,
    '/api/calendars/changes': () => ({ ...emptyPage, connections: server.connections }),
    ...routes,
  });
  return { services: createTestServices({ fetch }), server, redeemCode };
}

describe('OAuth', () => {
  test('connects the account and returns to the screen that started the flow', async () => {
    const { services } = createServices();
    services.authBrowser.openUrl.mockResolvedValue({ code: 'code-1', state: 'state-1' });
    await renderApp({ url, services });

    await pressButton('Connect Google');

    expect(await screen.findByText('Google · user@example.com')).toBeOnTheScreen();
  });

  test('redeems once a code that arrives as both a deep link and a browser result', async () => {
    const { services, redeemCode } = createServices();
    services.authBrowser.openUrl.mockImplementation(async () => {
      router.navigate(CALLBACK_URL);
      return { code: 'code-1', state: 'state-1' };
    });
    await renderApp({ url, services });

    await pressButton('Connect Google');

    await screen.findByText('Google · user@example.com');
    expect(redeemCode).toHaveBeenCalledTimes(1);
  });

  test('finishes after the app was terminated in the browser', async () => {
    const { services } = createServices();
    const { view } = await renderApp({ url, services });
    await pressButton('Connect Google');
    await waitFor(() => expect(services.authBrowser.openUrl).toHaveBeenCalled());
    await view.unmount();

    await launchApp(services, CALLBACK_URL);

    expect(await screen.findByText('Google · user@example.com')).toBeOnTheScreen();
  });

  test('ignores a code when no flow is pending', async () => {
    const { services, redeemCode } = createServices();

    await renderApp({ url: CALLBACK_URL, services });

    await screen.findByText('Nothing scheduled');
    expect(redeemCode).not.toHaveBeenCalled();
  });

  test("shows the server's reason for a refusal", async () => {
    const { services, redeemCode } = createServices();
    redeemCode.mockReturnValue({ status: 422, code: 'oauthRefused', message: 'Access wasn’t granted.' });
    services.authBrowser.openUrl.mockResolvedValue({ code: 'code-1', state: 'state-1' });
    await renderApp({ url, services });

    await pressButton('Connect Outlook');

    expect(await screen.findByText('Access wasn’t granted.')).toBeOnTheScreen();
  });
});

test('the reconnect banner appears on foreground after access was revoked', async () => {
  const { services, server } = createServices();
  await renderApp({ services });
  server.connections = [{ ...CONNECTION, status: 'needsReauth' }];

  await act(async () => services.device.emitForeground());

  expect(await screen.findAllByText('Google (user@example.com) has stopped updating.')).not.toHaveLength(0);
});

test('hiding a calendar is sent to the server', async () => {
  const setVisibility = jest.fn(() => ({}));
  const services = createTestServices({
    fetch: createStubFetch({ '/api/calendars/visibility': setVisibility }),
  });
  await renderApp({ url, services, seedDatabase: (context) => insertTestEvent(context, DENTIST) });

  await fireEvent(await screen.findByLabelText('Work'), 'valueChange', false);

  await waitFor(() => expect(setVisibility).toHaveBeenCalledWith({ calendarId: 'work', visible: false }));
});

describe('iCloud without a device store', () => {
  test('a refused password is explained beside the field', async () => {
    const refusal = {
      status: 422,
      code: 'calendarRejection',
      message: 'iCloud didn’t accept this password.',
    };
    const { services } = createServices({ '/api/calendars/connections/icloud': () => refusal });
    await renderApp({ url, services });
    await pressButton('Connect iCloud');
    await typeText('Apple Account email', 'user@example.com');
    await typeText('App-specific password', 'wrong');

    await pressButton('Connect');

    expect(await screen.findByText('iCloud didn’t accept this password.')).toBeOnTheScreen();
  });
});

describe('iCloud with a device store', () => {
  let services;

  beforeEach(() => {
    services = createTestServices({ deviceCalendarStore: createFakeDeviceCalendarStore() });
    services.deviceCalendarStore.addEvent(DENTIST);
  });

  test("one tap on Today's empty schedule shows its events, also offline", async () => {
    await renderApp({ services });

    await pressButton('Connect iCloud');

    expect(await screen.findByRole('button', { name: /Dentist/ })).toBeOnTheScreen();
  });

  test('a denied permission offers the password form', async () => {
    services.deviceCalendarStore.isPermitted = false;
    await renderApp({ services });
    await pressButton('Connect iCloud');

    await pressButton('Use a password');

    expect(await screen.findByLabelText('App-specific password')).toBeOnTheScreen();
  });

  test('the account can be removed', async () => {
    await renderApp({ url, services });
    await pressButton('Connect iCloud');

    await pressButton('Remove account');
    await pressAlertButton('Remove');

    expect(await screen.findByRole('button', { name: 'Connect iCloud' })).toBeOnTheScreen();
  });
});
