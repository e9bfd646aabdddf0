import { createNote } from '@planner/core/notes/create-note';
import { cacheSubscription } from '@planner/core/subscriptions/cached-subscription';
import { createTask } from '@planner/core/tasks/create-task';
import { createTestServices } from '@planner/test/create-test-services';
import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { EXPIRED_TRIAL } from '@planner/test/test-subscriptions';
import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

async function exportFromSettings(seedDatabase) {
  const { services } = await renderApp({ url: '/settings', seedDatabase });
  const { savedArchives } = services.archiveSaver;
  await pressButton(/^Export \.zip/);
  await waitFor(() => expect(savedArchives).toHaveLength(1));
  return unzipSync(savedArchives[0].bytes);
}

test('acceptance check 12: the archive has one .md file per note and a tasks file', async () => {
  const entries = await exportFromSettings(async (context) => {
    await createNote(context, { title: 'Plan' });
    await createNote(context, { title: 'Trip: Lisbon' });
    await createTask(context, { title: 'Pay rent' });
  });

  expect(Object.keys(entries).sort()).toEqual(['notes/Plan.md', 'notes/Trip Lisbon.md', 'tasks.json']);
  expect(JSON.parse(strFromU8(entries['tasks.json'])).tasks).toMatchObject([{ title: 'Pay rent' }]);
});

test('an account with an expired subscription can export', async () => {
  const entries = await exportFromSettings(async (context) => {
    await createNote(context, { title: 'Plan' });
    await cacheSubscription(context, EXPIRED_TRIAL);
  });

  expect(Object.keys(entries)).toContain('notes/Plan.md');
});

test('a failed export is shown', async () => {
  const archiveSaver = { saveArchive: () => Promise.reject(new Error('No space left on device')) };
  await renderApp({
    url: '/settings',
    services: createTestServices({ archiveSaver, reportError: jest.fn() }),
  });

  await pressButton(/^Export \.zip/);

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
