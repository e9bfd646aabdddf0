import { updateEntity } from '@planner/core/database/write-entities';
import { createNote } from '@planner/core/notes/create-note';
import { getNote } from '@planner/core/notes/get-note';
import { getCachedSubscription, refreshSubscription } from '@planner/core/subscriptions/cached-subscription';
import { DAY_MS } from '@planner/core/time/durations';
import { buyMonthlyPlan } from '../subscriptions/subscription-api.ts';
import { syncClients } from './create-sync-client.ts';
import { test as syncTest } from './fixtures.ts';

/** `phone` edits a note before and after a renewal date. It is offline, and the renewal has failed. */
const test = syncTest.extend({
  noteId: async ({ server, user, phone, laptop }, use) => {
    await buyMonthlyPlan(server, user);
    await refreshSubscription(phone, phone.api);
    const { id } = await createNote(phone, { bodyMarkdown: 'first' });
    await syncClients(phone, laptop);
    await updateEntity(phone, 'notes', id, { bodyMarkdown: 'first\nbefore' });
    const { expiresAt } = await getCachedSubscription(phone);
    for (const { clock } of [server, phone]) {
      clock.setNow(expiresAt);
      clock.advanceTime(5 * DAY_MS);
    }
    await updateEntity(phone, 'notes', id, { bodyMarkdown: 'first\nbefore\nafter' });
    await use(id);
  },
});

test('an edit before the expiry uploads without the later edit of its note', async ({
  phone,
  laptop,
  noteId,
}) => {
  await syncClients(phone, laptop);

  expect(await getNote(laptop, noteId)).toMatchObject({ bodyMarkdown: 'first\nbefore' });
});

test('a pull keeps an edit that waits for a subscription', async ({ phone, laptop, noteId }) => {
  await updateEntity(laptop, 'notes', noteId, { bodyMarkdown: 'FIRST' });

  await syncClients(laptop, phone);

  expect(await getNote(phone, noteId)).toMatchObject({ bodyMarkdown: 'first\nbefore\nafter' });
});
