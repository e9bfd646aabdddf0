import { pullEndpoint, pushEndpoint } from '@planner/core/api/sync-endpoints';
import { createNote } from '@planner/core/notes/create-note';
import { getNote } from '@planner/core/notes/get-note';
import { listRejectedTitles, retryRejectedChanges } from '@planner/core/sync/rejected-changes';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { MAX_NOTE_BYTES } from '@planner/core/sync/validate-fields';
import { createTask } from '@planner/core/tasks/create-task';
import { randomUUID } from 'node:crypto';
import { listRows, syncClients } from './create-sync-client.ts';
import { SERVER_NOW, test } from './fixtures.ts';

/** Creates a note and changes its queued op, as an app version with weaker validation would. */
async function queueUnvalidatedNote(client, fields) {
  const { id, updatedAt, ...validFields } = await createNote(client, { title: 'Plan' });
  const payload = { snapshot: 'create', fields: { ...validFields, ...fields } };
  await client.database.updateTable('syncOps').set({ payload }).where('entityId', '=', id).execute();
  return id;
}

test('the server stores NUL and lone surrogates as U+FFFD', async ({ phone, laptop }) => {
  const id = await queueUnvalidatedNote(phone, { bodyMarkdown: 'a\0b\uD83Dc😀', tags: ['\0'] });

  await syncClients(phone, laptop);

  expect(await getNote(laptop, id)).toMatchObject({ bodyMarkdown: 'a\uFFFDb\uFFFDc😀', tags: ['\uFFFD'] });
});

test.for([
  ['an oversized note', { bodyMarkdown: 'a'.repeat(MAX_NOTE_BYTES + 1) }],
  ['an invalid value', { logDate: '2027-02-30' }],
  ['an unknown field', { 'color\0': 'red' }],
  ['a missing field', { kind: undefined }],
])('an op with %s is rejected alone', async ([, fields], { phone, laptop }) => {
  await queueUnvalidatedNote(phone, fields);
  await createTask(phone, { title: 'Pay rent' });

  await syncClients(phone, laptop);

  expect(await listRows(laptop, 'tasks')).toMatchObject([{ title: 'Pay rent' }]);
  expect(await listRejectedTitles(phone)).toEqual(['Plan']);
});

test('retrying a rejected op uploads the current row', async ({ phone, laptop }) => {
  await queueUnvalidatedNote(phone, { logDate: '2027-02-30' });
  await syncChanges(phone);

  await retryRejectedChanges(phone);
  await syncClients(phone, laptop);

  expect(await listRows(laptop, 'notes')).toMatchObject([{ title: 'Plan' }]);
  expect(await listRows(phone, 'syncOps')).toEqual([]);
});

test("an op over a proxy's body limit is rejected alone", async ({ phone, laptop }) => {
  phone.fetch = async (url, init) =>
    init.body?.length > 100_000 ? new Response('', { status: 413 }) : fetch(url, init);
  await createNote(phone, { title: 'Long', bodyMarkdown: 'a'.repeat(200_000) });
  await createNote(phone, { title: 'Short' });

  await syncClients(phone, laptop);

  expect(await listRows(laptop, 'notes')).toMatchObject([{ title: 'Short' }]);
  expect(await listRejectedTitles(phone)).toEqual(['Long']);
});

test('a 2 MB note of escaped characters syncs', async ({ phone, laptop }) => {
  const note = await createNote(phone, { bodyMarkdown: '\u0001'.repeat(MAX_NOTE_BYTES) });

  await syncClients(phone, laptop);

  expect(await getNote(laptop, note.id)).toEqual(note);
});

test('a push of 501 ops is refused', async ({ user }) => {
  const ops = Array.from({ length: 501 }, () => ({
    id: randomUUID(),
    entity: 'tasks',
    createdAt: SERVER_NOW,
  }));

  await expect(user.api.call(pushEndpoint, { ops })).rejects.toMatchObject({ status: 400 });
});

test('pushes and pull pages are limited in bytes', async ({ phone }) => {
  for (let index = 0; index < 4; index++) {
    await createNote(phone, { bodyMarkdown: 'a'.repeat(600_000) });
  }
  phone.fetch = vi.fn(fetch);

  await syncChanges(phone);

  expect(Math.max(...phone.fetch.mock.calls.map(([, { body = '' }]) => body.length))).toBeLessThan(1_000_000);
  const { rows } = await phone.api.call(pullEndpoint, { cursor: '0' });
  expect(rows.filter((row) => row.entity === 'notes')).toHaveLength(2);
});

test('push 601 of a minute gets 429 with Retry-After', async ({ user }) => {
  for (let index = 0; index < 600; index++) {
    await expect(user.api.call(pushEndpoint, { ops: [] })).rejects.toMatchObject({ status: 400 });
  }

  await expect(user.api.call(pushEndpoint, { ops: [] })).rejects.toMatchObject({
    status: 429,
    retryAfterMs: expect.any(Number),
  });
});
