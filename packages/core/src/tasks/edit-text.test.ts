import { createTestContext } from '@planner/test/create-test-context';
import { expect, test } from 'vitest';
import { createTask } from './create-task.ts';
import { saveTaskNotes, saveTitle } from './edit-text.ts';
import { getTask } from './get-task.ts';

async function createStoredTask(fields) {
  const context = await createTestContext();
  const { id } = await createTask(context, { title: 'Pack', ...fields });
  return { context, id };
}

test('an edit of stale notes keeps the line that a sync added', async () => {
  const { context, id } = await createStoredTask({ notes: 'passport\nsocks' });

  await saveTaskNotes(context, { id, baseText: 'socks', text: 'socks\ncharger' });

  expect(await getTask(context, id)).toMatchObject({ notes: 'passport\nsocks\ncharger' });
});

test.each([
  ['an edit is stored on one line', 'Pack', 'Pack\nbags ', 'Pack bags', 'Pack\nbags '],
  ['a trailing space stays in the field', 'Pack', 'Pack ', 'Pack', 'Pack '],
  ['a blank title stores fallbackTitle', 'Pack', ' ', 'Pack the car', ' '],
  ['a field that stays blank keeps a synced title', '', '', 'Pack', ''],
  ['an unedited stale title gives way to the stored one', 'Unpack', 'Unpack', 'Pack', 'Pack'],
])('saveTitle: %s', async (_name, baseText, text, expectedTitle, expectedFieldText) => {
  const { context, id } = await createStoredTask({});

  const fieldText = await saveTitle(context, {
    entity: 'tasks',
    id,
    baseText,
    text,
    fallbackTitle: 'Pack the car',
  });

  expect([(await getTask(context, id)).title, fieldText]).toEqual([expectedTitle, expectedFieldText]);
});
