import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const SWITCH_NAME = 'Back up to Google Drive';
const BACKUP = {
  email: 'user@example.com',
  status: 'ok',
  lastSuccessAt: '2027-03-08T09:15:00.000Z',
  failedNoteCount: 2,
};

async function renderSettings(backup) {
  const server = { backup };
  const fetch = createStubFetch({
    '/api/oauth/start': () => ({ authorizationUrl: 'https://consent.example' }),
    '/api/backup': () => server,
    '/api/backup/connection': ({ code }) => {
      server.backup = code === undefined ? null : { ...BACKUP, status: 'running' };
      return {};
    },
  });
  const services = createTestServices({ fetch });
  services.authBrowser.openUrl.mockResolvedValue({ code: 'code-1', state: 'state-1' });
  await renderApp({ url: '/settings', services });
}

async function setSwitch(isOn) {
  await fireEvent(await screen.findByLabelText(SWITCH_NAME), 'valueChange', isOn);
}

test('turning the switch on connects the drive', async () => {
  await renderSettings(null);

  await setSwitch(true);

  expect(await screen.findByText('Backing up…')).toBeOnTheScreen();
});

test('turning the switch off disconnects the drive', async () => {
  await renderSettings(BACKUP);

  await setSwitch(false);

  await waitFor(() => expect(screen.queryByText('Last backup')).toBeNull());
});

test.each([
  ['ok', 'Today, 09:15'],
  ['storageFull', 'Your Google Drive is full'],
  ['unavailable', 'Google Drive isn’t responding'],
  ['notesRefused', 'Google Drive refused 2 notes'],
])('the status %s shows "%s"', async (status, expectedText) => {
  await renderSettings({ ...BACKUP, status });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('reconnecting resumes a backup that lost access', async () => {
  await renderSettings({ ...BACKUP, status: 'needsReauth' });

  await pressButton(/^Reconnect Google Drive/);

  expect(await screen.findByText('Backing up…')).toBeOnTheScreen();
});

test('offline, the row says so instead of showing backup as off', async () => {
  await renderApp({ url: '/settings' });

  expect(await screen.findByText('Can’t reach the server. Tap to try again.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(SWITCH_NAME)).toBeNull();
});
