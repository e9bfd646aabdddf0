import { commitImport } from '@planner/core/import/commit-import';
import { previewImport } from '@planner/core/import/preview-import';
import { readTodoistAccount } from '@planner/core/import/todoist/read-todoist-account';
import {
  buildComment,
  buildProject,
  buildSection,
  buildTask,
} from '@planner/dev-server/import/todoist-records';
import { fetchTodoistTasks } from '@planner/server/import/fetch-todoist-tasks';
import { listGrants } from '@planner/server/oauth/grants';
import { importTestFiles } from '@planner/test/import-files';
import { createEmail, requestConsent } from '../calendars/calendar-device.ts';
import { test } from '../sync/fixtures.ts';

/** Reads a Todoist account whose project "Home" has the section "Bills", `tasks` and `comments`. */
async function readAccount(server, phone, { tasks = [{}], comments = [], email = createEmail() } = {}) {
  server.dependencies.fakeTodoistAccounts.set(email, {
    projects: [buildProject({ id: 'home', name: 'Home' })],
    sections: [buildSection({ id: 'bills', name: 'Bills' })],
    tasks: tasks.map((task, index) => buildTask({ id: `task${index}`, content: 'Pay rent', ...task })),
    comments: comments.map((comment, index) =>
      buildComment({ id: `comment${index}`, item_id: 'task0', ...comment }),
    ),
  });
  const response = await requestConsent(phone, { email }, 'todoist');
  return readTodoistAccount(phone, response, { now: phone.clock.getNow(), timeZone: 'Europe/Berlin' });
}

async function importAccount(server, phone) {
  const preview = await previewImport(phone, await readAccount(server, phone));
  await commitImport(phone, { source: 'todoist', ...preview });
}

test('a task keeps its project, section, labels, priority, comments and creation time', async ({
  server,
  phone,
}) => {
  const { tasks } = await readAccount(server, phone, {
    tasks: [{ section_id: 'bills', labels: ['money'], priority: 4, description: 'By transfer' }],
    comments: [{ content: 'Receipt', file_attachment: { resource_type: 'file', file_name: 'receipt.pdf' } }],
  });

  expect(tasks).toMatchObject([
    {
      title: 'Pay rent @money',
      listName: 'Home',
      priority: 3,
      createdAt: '2026-11-02T09:00:00.000Z',
      notes: 'By transfer\n\nSection: Bills\n\nReceipt\n\nAttachment not imported: receipt.pdf',
    },
  ]);
});

test.for([
  ['2027-04-01', '2027-04-01', null],
  ['2027-04-01T23:30:00', '2027-04-01', '23:30'],
  ['2027-04-01T23:30:00.000000Z', '2027-04-02', '01:30'],
])(
  'the due date %s is read in the account’s time zone',
  async ([date, dueDate, dueTime], { server, phone }) => {
    const { tasks } = await readAccount(server, phone, {
      tasks: [{ due: { date, string: 'tomorrow', is_recurring: false } }],
    });

    expect(tasks).toMatchObject([{ dueDate, dueTime, repeatRule: null }]);
  },
);

test.for([
  ['every friday', { repeatRule: 'FREQ=WEEKLY;BYDAY=FR', repeatFrom: 'schedule' }],
  ['every! 3 days', { repeatRule: 'FREQ=DAILY;INTERVAL=3', repeatFrom: 'completion' }],
  ['every full moon', { repeatRule: null, notes: 'Original repeat: every full moon' }],
])('an overdue task that repeats %s keeps its due date', async ([string, expected], { server, phone }) => {
  const { tasks } = await readAccount(server, phone, {
    tasks: [{ due: { date: '2027-02-26', string, is_recurring: true } }],
  });

  expect(tasks).toMatchObject([{ dueDate: '2027-02-26', ...expected }]);
});

test('nested tasks become steps in display order', async ({ server, phone }) => {
  const { tasks } = await readAccount(server, phone, {
    tasks: [
      { content: 'C', parent_id: 'root', child_order: 2 },
      { content: 'B', parent_id: 'a' },
      { id: 'a', content: 'A', parent_id: 'root', child_order: 1 },
      { id: 'root' },
    ],
  });

  expect(tasks).toMatchObject([{ steps: [{ title: 'A' }, { title: 'B' }, { title: 'C' }] }]);
});

test('every page of tasks is read', async ({ server, phone }) => {
  expect((await readAccount(server, phone, { tasks: Array(401).fill({}) })).tasks).toHaveLength(401);
});

test('comments that the sync response omits are read', async ({ server, phone }) => {
  const comments = Array.from({ length: 12 }, (_, index) => ({ content: `Comment ${index}` }));

  const { tasks } = await readAccount(server, phone, { comments });

  expect(tasks[0].notes.split('\n\n')).toHaveLength(12);
});

test('completed tasks are named as left out', async ({ server, phone }) => {
  expect((await readAccount(server, phone)).skipped).toMatchObject([
    { title: expect.stringContaining('Completed tasks') },
  ]);
});

test('a task that was renamed after an import is a duplicate', async ({ server, phone }) => {
  await importAccount(server, phone);

  const parsed = await readAccount(server, phone, { tasks: [{ content: 'Pay the rent' }] });

  expect((await previewImport(phone, parsed)).items).toMatchObject([{ isDuplicate: true }]);
});

test('a task that was imported from a CSV file is a duplicate once', async ({ server, phone }) => {
  await importTestFiles(phone, 'todoist', { 'Home.csv': 'TYPE,CONTENT\ntask,Pay rent @money' });

  const parsed = await readAccount(server, phone, { tasks: [{ labels: ['money'] }, { labels: ['money'] }] });

  expect((await previewImport(phone, parsed)).items).toMatchObject([
    { isDuplicate: true },
    { isDuplicate: false },
  ]);
});

test('a CSV file adds nothing after an import of the account', async ({ server, phone }) => {
  await importAccount(server, phone);

  const summary = await importTestFiles(phone, 'todoist', { 'Home.csv': 'TYPE,CONTENT\ntask,Pay rent' });

  expect(summary).toMatchObject({ addedTaskCount: 0, duplicateCount: 1 });
});

test('a new task with the title of an imported one is not a duplicate', async ({ server, phone }) => {
  await importAccount(server, phone);

  const parsed = await readAccount(server, phone, { tasks: [{ id: 'newTask' }] });

  expect((await previewImport(phone, parsed)).items).toMatchObject([{ isDuplicate: false }]);
});

test('the token is revoked after reading', async ({ server, phone }) => {
  const { latestTokens, revokedTokens } = server.dependencies.fakeOAuth;
  const email = createEmail();

  await readAccount(server, phone, { email });
  await server.runJobs();

  expect(revokedTokens).toContain(latestTokens.get(email).accessToken);
});

test('a failed read gives a message and leaves no grant', async ({ server, user, phone }) => {
  vi.spyOn(server.context, 'fetchTodoistTasks').mockImplementationOnce(() =>
    fetchTodoistTasks(async () => new Response('', { status: 429 })),
  );

  await expect(readAccount(server, phone)).rejects.toThrow('Todoist didn’t send your tasks');
  await server.runJobs();

  expect(await listGrants(server.context, user.accountId)).toEqual([]);
});
