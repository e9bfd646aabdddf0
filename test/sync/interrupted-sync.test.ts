import { updateEntity } from '@planner/core/database/write-entities';
import { createNote } from '@planner/core/notes/create-note';
import { getNote } from '@planner/core/notes/get-note';
import { pullChanges } from '@planner/core/sync/pull-changes';
import { pushChanges } from '@planner/core/sync/push-changes';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { dropResponse, interceptRequest, listRows, syncClients } from './create-sync-client.ts';
import { test as syncTest } from './fixtures.ts';

const test = syncTest.extend({
  noteId: async ({ phone, laptop }, use) => {
    const { id } = await createNote(phone, { bodyMarkdown: 'first\nlast' });
    await syncClients(phone, laptop);
    await use(id);
  },
});

const setBody = (client, id, bodyMarkdown) => updateEntity(client, 'notes', id, { bodyMarkdown });
const getBody = async (client, id) => (await getNote(client, id)).bodyMarkdown;

test('a push whose response was lost applies once', async ({ phone, laptop, noteId }) => {
  await setBody(phone, noteId, 'first\nlast\nmilk');
  interceptRequest(phone, '/push', dropResponse);
  await expect(syncChanges(phone)).rejects.toThrow('no response');
  await syncChanges(laptop);
  await setBody(laptop, noteId, 'first\nlast\noat milk');

  await syncClients(laptop, phone);

  expect(await getBody(phone, noteId)).toBe('first\nlast\noat milk');
});

test('an edit during a push builds on the text that was sent', async ({ phone, laptop, noteId }) => {
  await setBody(laptop, noteId, 'FIRST\nlast');
  await syncChanges(laptop);
  await setBody(phone, noteId, 'first\nlast\nmi');
  interceptRequest(phone, '/push', (sendRequest) =>
    setBody(phone, noteId, 'first\nlast\nmilk').then(sendRequest),
  );

  await syncClients(phone, laptop);

  expect(await getBody(laptop, noteId)).toBe('FIRST\nlast\nmilk');
});

test('a pull updates only the fields without queued edits', async ({ phone, laptop, noteId }) => {
  await updateEntity(laptop, 'notes', noteId, { title: 'Renamed', bodyMarkdown: 'FIRST\nlast' });
  await syncChanges(laptop);
  await setBody(phone, noteId, 'first\nLAST');

  await pullChanges(phone);

  expect(await getNote(phone, noteId)).toMatchObject({ title: 'Renamed', bodyMarkdown: 'first\nLAST' });
});

test('a merged row is pulled again when another tab pulled it during the push', async ({
  phone,
  laptop,
  noteId,
}) => {
  await setBody(laptop, noteId, 'FIRST\nlast');
  await syncChanges(laptop);
  await setBody(phone, noteId, 'first\nLAST');
  interceptRequest(phone, '/push', (sendRequest) => sendRequest().finally(() => pullChanges(phone)));

  await syncChanges(phone);

  expect(await getBody(phone, noteId)).toBe('FIRST\nLAST');
});

test('a delayed page does not undo an edit that another tab has pushed', async ({
  phone,
  laptop,
  noteId,
}) => {
  await setBody(laptop, noteId, 'FIRST\nlast');
  await syncChanges(laptop);
  await setBody(phone, noteId, 'first\nLAST');
  interceptRequest(phone, '/pull', (sendRequest) => sendRequest().finally(() => pushChanges(phone)));

  await pullChanges(phone);

  expect(await getBody(phone, noteId)).toBe('FIRST\nLAST');
});

test('typing offline queues two ops, without attempts, however often a push fails', async ({
  phone,
  noteId,
}) => {
  phone.fetch = () => Promise.reject(new TypeError('Network request failed'));

  for (let length = 1; length <= 20; length++) {
    await setBody(phone, noteId, 'a'.repeat(length));
    await expect(syncChanges(phone)).rejects.toThrow('no response');
  }

  expect(await listRows(phone, 'syncOps')).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
});

test.for([200, 400, 401, 502])(
  "an edit uploads after a proxy's page with status %i",
  async (status, { phone, laptop, noteId }) => {
    await setBody(phone, noteId, 'first');
    interceptRequest(phone, '/push', async () => new Response('<html>', { status }));
    await expect(syncChanges(phone)).rejects.toThrow();

    await syncClients(phone, laptop);

    expect(await getBody(laptop, noteId)).toBe('first');
  },
);

test('an edit without concurrent changes syncs in one request', async ({ phone, noteId }) => {
  await setBody(phone, noteId, 'first');
  phone.fetch = vi.fn(fetch);

  await syncChanges(phone);

  expect(phone.fetch).toHaveBeenCalledOnce();
});
