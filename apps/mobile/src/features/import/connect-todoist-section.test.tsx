import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { screen } from '@testing-library/react-native';

const TASK = {
  id: 'rent',
  parentId: null,
  projectName: 'Home',
  sectionName: null,
  content: 'Pay rent',
  description: '',
  labels: [],
  priority: 1,
  due: null,
  deadline: null,
  duration: null,
  createdAt: null,
  comments: [],
};

async function connectTodoist(response) {
  const fetch = createStubFetch({
    '/api/oauth/start': () => ({ authorizationUrl: 'https://consent.example' }),
    '/api/import/todoist': () => response,
  });
  const services = createTestServices({ fetch });
  services.authBrowser.openUrl.mockResolvedValue({ code: 'code-1', state: 'state-1' });
  const app = await renderApp({ url: '/import', services });
  await pressButton(/^Todoist/);
  await pressButton(/^Connect Todoist/);
  return app;
}

test('the tasks of a connected account are previewed and imported', async () => {
  const { context } = await connectTodoist({ tasks: [TASK] });

  await pressButton('Import 1 item');

  await screen.findByText('Added 1 task');
  expect(await context.database.selectFrom('tasks').select('title').execute()).toEqual([
    { title: 'Pay rent' },
  ]);
});

test('a failure of Todoist is shown, and connecting is offered again', async () => {
  await connectTodoist({ status: 422, code: 'todoistFailed', message: 'Todoist didn’t send your tasks.' });

  expect(await screen.findByText('Todoist didn’t send your tasks.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Connect Todoist/ })).toBeOnTheScreen();
});
