import { createNote } from '@planner/core/notes/create-note';
import { cacheSubscription } from '@planner/core/subscriptions/cached-subscription';
import { connectEditor } from '@planner/test/connect-editor';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { pressButton, submitText, typeText } from '@planner/test/screen-actions';
import { EXPIRED_TRIAL } from '@planner/test/test-subscriptions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

async function goBack() {
  await act(async () => router.back());
  await advanceTime(1000);
}

describe('the list', () => {
  beforeEach(() =>
    renderApp({
      url: '/notes',
      async seedDatabase(context) {
        await createNote(context, {
          title: 'Note A',
          bodyMarkdown: 'Lisbon #travel',
          editedAt: '2027-03-02T08:00:00.000Z',
        });
        await createNote(context, {
          title: 'Note B',
          bodyMarkdown: 'leeks',
          editedAt: '2027-03-01T08:00:00.000Z',
        });
        await createNote(context, { title: 'Note C', archived: true, editedAt: '2027-03-01T08:00:00.000Z' });
      },
    }),
  );

  async function listVisibleTitles() {
    await advanceTime(1000);
    return screen.getAllByText(/^Note [A-C]$/).map((element) => element.children.join(''));
  }

  test.each([
    ['All', ['Note A', 'Note B']],
    ['#travel', ['Note A']],
    ['Archived', ['Note C']],
  ])('the %s chip shows %j', async (name, expectedTitles) => {
    await fireEvent.press(await screen.findByRole('radio', { name }));

    expect(await listVisibleTitles()).toEqual(expectedTitles);
  });

  test('the search field filters as the user types', async () => {
    await typeText('Search notes', 'lee');

    expect(await listVisibleTitles()).toEqual(['Note B']);
  });
});

describe('a new note', () => {
  let context;
  beforeEach(async () => {
    ({ context } = await renderApp({ url: '/notes' }));
    await pressButton('New note');
  });

  test('is not stored when it is left untouched', async () => {
    await pressButton('Blank note');
    await connectEditor();

    await goBack();

    expect(await context.database.selectFrom('notes').select('id').execute()).toEqual([]);
  });

  test('is not listed when its text was erased', async () => {
    await pressButton('Blank note');
    await typeText('Title', 'x');
    await typeText('Title', '');

    await goBack();

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  test('from a template with {{title}} asks for the title', async () => {
    await pressButton('Meeting');
    await submitText('Note title', 'Budget');

    expect((await connectEditor()).text).toMatch(/^Budget, Mar 8, 2027 at 10:30/);
  });

  test('can use a template that the user wrote', async () => {
    await pressButton('Edit templates');
    await pressButton('New template');
    await typeText('Title', 'Workout');
    await (await connectEditor()).appendText('Sets on {{date}}');
    await goBack();
    await goBack();

    await pressButton('New note');
    await pressButton('Workout');

    expect((await connectEditor()).text).toBe('Sets on Mar 8, 2027');
  });
});

test('New note shows a read-only account the paywall', async () => {
  await renderApp({ url: '/notes', seedDatabase: (context) => cacheSubscription(context, EXPIRED_TRIAL) });
  await advanceTime(1000);

  await pressButton('New note');

  expect(await screen.findByRole('heading', { name: 'Your trial has ended' })).toBeOnTheScreen();
});
