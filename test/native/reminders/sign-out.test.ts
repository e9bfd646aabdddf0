import { createStubFetch } from '@planner/test/create-stub-fetch';
import { pressAlertButton } from '@planner/test/native-dialogs';
import { pressButton } from '@planner/test/screen-actions';
import { screen } from '@testing-library/react-native';
import { advanceTo, runAndSettle, startPhone, system } from './start-phone.ts';

const DEVICE_ID = '3f2b8c1e-5d4a-4b6f-8e7d-9a0c1b2d3e4f';

async function startRegisteredPhone() {
  const routes = { '/api/notifications/device': () => ({ deviceId: DEVICE_ID }) };
  const phone = await startPhone({
    url: '/settings',
    hasPush: true,
    fetch: createStubFetch(routes),
    tasks: [{ dueTime: '10:15' }, { title: 'Call the bank', dueTime: '11:00' }],
  });
  return { ...phone, routes };
}

async function signOut() {
  await pressButton('Sign out');
  await pressAlertButton('Sign out');
  await screen.findByRole('button', { name: 'Continue with Google' });
}

test('an offline sign-out removes pending and presented reminders', async () => {
  await startRegisteredPhone();
  advanceTo('10:06');

  await signOut();
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['10:05 Pay rent']);
  expect(system.presented.size).toBe(0);
});

test('sign-out deletes the push token', async () => {
  await startRegisteredPhone();

  await signOut();

  expect(system.isRegisteredForPush).toBe(false);
});

test('an offline sign-out unregisters the device once, when the connection returns', async () => {
  const { routes, services } = await startRegisteredPhone();
  await signOut();
  const unregisterDevice = jest.fn(() => ({}));
  routes['/api/notifications/device/unregister'] = unregisterDevice;

  await runAndSettle(services.device.emitReconnection);
  await runAndSettle(services.device.emitReconnection);

  expect(unregisterDevice.mock.calls).toEqual([[{ deviceId: DEVICE_ID }]]);
});

test('an expired session keeps its reminders', async () => {
  const { routes, emitForeground } = await startRegisteredPhone();
  routes['/api/notifications/device'] = () => ({ status: 401, code: 'unauthorized', message: 'Expired' });

  await emitForeground();
  await screen.findByRole('button', { name: 'Continue with Google' });
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['10:05 Pay rent', '10:50 Call the bank']);
});
