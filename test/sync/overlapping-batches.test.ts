import { MAX_PUSH_OPS } from '@planner/core/api/sync-endpoints';
import { insertEntities, updateEntity } from '@planner/core/database/write-entities';
import { createNote } from '@planner/core/notes/create-note';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { buildTask } from '@planner/core/tasks/create-task';
import { getTask } from '@planner/core/tasks/get-task';
import { dropResponse, interceptRequest, listRows, syncClients } from './create-sync-client.ts';
import { test as syncTest } from './fixtures.ts';

/** `tasks` are queued on `phone`, and fill one batch and part of a second. */
const test = syncTest.extend({
  tasks: async ({ phone }, use) => {
    await syncChanges(phone);
    const tasks = Array.from({ length: MAX_PUSH_OPS + 1 }, () => buildTask(phone, { title: 'Imported' }));
    await insertEntities(phone, 'tasks', tasks);
    await use(tasks);
  },
});

async function waitForSecondBatch(client) {
  await expect.poll(() => listRows(client, 'syncOps'), { timeout: 10_000 }).toHaveLength(MAX_PUSH_OPS);
}

async function traceSync(client) {
  const events = [];
  client.fetch = (url, init) => {
    events.push('request');
    return fetch(url, init).finally(() => events.push('response'));
  };
  await syncChanges(client);
  return events;
}

test('batches that share no row can arrive out of order', async ({ phone, laptop, tasks }) => {
  interceptRequest(phone, '/push', (sendRequest) => waitForSecondBatch(phone).then(sendRequest));

  await syncChanges(phone);
  await syncChanges(laptop);

  expect(await listRows(laptop, 'tasks')).toHaveLength(tasks.length);
});

test('a batch waits for one that shares a row with it', async ({ phone, tasks }) => {
  await updateEntity(phone, 'tasks', tasks[0].id, { title: 'Renamed' });

  expect(await traceSync(phone)).toEqual(['request', 'response', 'request', 'response']);
});

test('a batch waits when both together exceed the byte limit', async ({ phone }) => {
  await createNote(phone, { bodyMarkdown: 'a'.repeat(100_000) });
  await createNote(phone, { bodyMarkdown: 'a'.repeat(700_000) });

  expect(await traceSync(phone)).toEqual(['request', 'response', 'request', 'response']);
});

test.for([
  ['request', () => Promise.reject(new TypeError('Network request failed'))],
  ['response', dropResponse],
])('a reordered batch whose %s is lost is sent again', async ([, injectFault], { phone, laptop, tasks }) => {
  interceptRequest(phone, '/push', (sendRequest) =>
    waitForSecondBatch(phone).then(() => injectFault(sendRequest)),
  );
  await expect(syncChanges(phone)).rejects.toThrow('no response');

  await syncClients(phone, laptop);

  expect(await listRows(laptop, 'tasks')).toHaveLength(tasks.length);
});

test('an edit made while two batches are pending is uploaded', async ({ phone, laptop, tasks }) => {
  interceptRequest(phone, '/push', async (sendRequest) => {
    await waitForSecondBatch(phone);
    await updateEntity(phone, 'tasks', tasks[0].id, { notes: 'Typed during the upload' });
    return sendRequest();
  });

  await syncClients(phone, laptop);

  expect(await getTask(laptop, tasks[0].id)).toMatchObject({ notes: 'Typed during the upload' });
});
