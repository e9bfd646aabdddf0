import { updateEntity } from '@planner/core/database/write-entities';
import { createNote } from '@planner/core/notes/create-note';
import { cacheSubscription } from '@planner/core/subscriptions/cached-subscription';
import { createTask } from '@planner/core/tasks/create-task';
import { getTaskDetail } from '@planner/core/tasks/get-task-detail';
import { pressAlertButton, selectPickerValue } from '@planner/test/native-dialogs';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { pressButton, selectOption, submitText, typeText } from '@planner/test/screen-actions';
import { EXPIRED_TRIAL } from '@planner/test/test-subscriptions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const id = '0b9c6f0e-52c1-4f6b-8d0a-3f1e2a4b5c6d';

async function openTaskDetail(fields = {}) {
  const seedDatabase = (context) =>
    createTask(context, { id, title: 'Pack', dueDate: '2027-03-10', ...fields });
  const app = await renderApp({ url: '/tasks', seedDatabase });
  await pressButton(/Pack/);
  await screen.findByLabelText('Title');
  return { ...app, readTask: () => getTaskDetail(app.context, id) };
}

describe('text', () => {
  test('typed just before going back is stored', async () => {
    const { readTask } = await openTaskDetail();
    const { onChangeText } = screen.getByLabelText('Task notes').props;

    await act(async () => {
      onChangeText('bring');
      await Promise.resolve();
      onChangeText('bring keys');
      router.back();
    });

    expect(await readTask()).toMatchObject({ notes: 'bring keys' });
  });

  test('changed on another device appears in the field', async () => {
    const { context } = await openTaskDetail();
    await typeText('Title', 'Pack bags');

    await act(() => updateEntity(context, 'tasks', id, { title: 'Pack the car' }));

    expect(await screen.findByDisplayValue('Pack the car')).toBeOnTheScreen();
  });

  test('typed before a synced change is displayed merges with it', async () => {
    const { context, readTask } = await openTaskDetail({ notes: 'socks' });
    const { onChangeText } = screen.getByLabelText('Task notes').props;

    await act(async () => {
      await updateEntity(context, 'tasks', id, { notes: 'passport\nsocks' });
      onChangeText('socks\ncharger');
    });

    expect(await readTask()).toMatchObject({ notes: 'passport\nsocks\ncharger' });
  });

  test('erased from the title key by key comes back whole', async () => {
    const { readTask } = await openTaskDetail();

    for (const text of ['Pac', 'Pa', 'P', '']) {
      await typeText('Title', text);
    }
    await act(async () => router.back());

    expect(await readTask()).toMatchObject({ title: 'Pack' });
  });

  test('cannot be typed in a read-only account', async () => {
    async function seedDatabase(context) {
      await createTask(context, { id, title: 'Pack' });
      await cacheSubscription(context, EXPIRED_TRIAL);
    }

    await renderApp({ url: `/task/${id}`, seedDatabase });

    expect(await screen.findByLabelText('Task notes')).toHaveProp('readOnly', true);
  });

  test('left blank in the title is replaced by the stored title', async () => {
    await openTaskDetail();
    await typeText('Title', '');

    await fireEvent(screen.getByLabelText('Title'), 'blur');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pack');
  });
});

test.each([
  [/Priority/, 'High', { priority: 3 }],
  [/Reminder/, '1 hour before', { reminderMinutes: 60 }],
  [/Reminder/, '10 minutes before (default)', { reminderMinutes: null }],
])('choosing in the row %s the option %j stores %j', async (rowName, optionName, expectedFields) => {
  const { readTask } = await openTaskDetail({ dueTime: '18:00', reminderMinutes: 5 });

  await pressButton(rowName);
  await selectOption(optionName);

  expect(await readTask()).toMatchObject(expectedFields);
});

test('the native picker sets the date', async () => {
  const { readTask } = await openTaskDetail();
  await pressButton(/Date/);
  await pressButton('Pick a date');

  await selectPickerValue('date', '2027-04-02');

  expect(await readTask()).toMatchObject({ dueDate: '2027-04-02' });
});

test.each([
  ['Only this one', '21:00'],
  ['This and all future ones', '21:10'],
])('a new time for "%s" leaves the series at %s', async (scopeName, scheduledTime) => {
  const { readTask } = await openTaskDetail({ dueTime: '21:00', repeatRule: 'FREQ=DAILY' });
  await pressButton(/^Time/);

  await selectPickerValue('time', '21:10');
  await pressButton(scopeName);

  expect(await readTask()).toMatchObject({ dueTime: '21:10', scheduledTime });
});

describe('the repeat editor', () => {
  async function chooseLastWeekday() {
    await pressButton(/Repeat/);
    await selectOption('Monthly');
    await selectOption('Last weekday of every month');
  }

  test('shows the next dates', async () => {
    await openTaskDetail();

    await chooseLastWeekday();

    expect(screen.getByText('Wed, Mar 31 · Fri, Apr 30 · Mon, May 31 · Wed, Jun 30')).toBeOnTheScreen();
  });

  test('saves the rule and moves the task to its first date', async () => {
    const { readTask } = await openTaskDetail();
    await chooseLastWeekday();

    await pressButton('Save');

    expect(await readTask()).toMatchObject({
      dueDate: '2027-03-31',
      repeatRule: 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
    });
  });

  test('refuses a rule that ends before its first date', async () => {
    await openTaskDetail();
    await chooseLastWeekday();
    await selectOption('Until a date');
    await pressButton(/End date/);

    await selectPickerValue('date', '2027-03-20');

    expect(screen.getByRole('alert')).toHaveTextContent(/No date matches/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('steps', () => {
  async function openTaskWithSteps() {
    const app = await openTaskDetail();
    await submitText('New step', 'Socks');
    await submitText('New step', 'Passport');
    await screen.findByRole('checkbox', { name: 'Passport' });
    return { readSteps: async () => (await app.readTask()).steps };
  }

  test('can be checked and renamed', async () => {
    const { readSteps } = await openTaskWithSteps();

    await fireEvent.press(screen.getByRole('checkbox', { name: 'Socks' }));
    await typeText('Step 1', 'Wool socks');

    expect(await readSteps()).toMatchObject([{ title: 'Wool socks', done: true }, { done: false }]);
  });

  test('are reordered by dragging the handle', async () => {
    const { readSteps } = await openTaskWithSteps();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('reorder-Socks'), [{ state: State.END, translationY: 40 }]),
    );
    await advanceTime(100);

    expect(await readSteps()).toMatchObject([{ title: 'Passport' }, { title: 'Socks' }]);
  });

  test('can be deleted', async () => {
    const { readSteps } = await openTaskWithSteps();

    await pressButton('Delete Socks');

    expect(await readSteps()).toMatchObject([{ title: 'Passport' }]);
  });
});

test('a note can be linked', async () => {
  const { context, readTask } = await openTaskDetail();
  await act(() => createNote(context, { title: 'Trip plan' }));

  await pressButton(/Linked note/);
  await pressButton('Trip plan');

  expect(await readTask()).toMatchObject({ sourceNoteTitle: 'Trip plan' });
});

test('the linked note opens at the source line', async () => {
  const { context } = await openTaskDetail();
  const note = await act(() => createNote(context, { title: 'Trip plan', bodyMarkdown: 'Pack ^k3x9q2' }));
  await act(() => updateEntity(context, 'tasks', id, { sourceNoteId: note.id, sourceLineId: 'k3x9q2' }));

  await pressButton(/Linked note.*Trip plan/);

  expect(screen).toHavePathnameWithParams(`/note/${note.id}?line=k3x9q2`);
});

test.each([
  ['Cancel', expect.objectContaining({ title: 'Pack' })],
  ['Delete', null],
])('deleting asks first, and the answer is %s', async (answer, expectedTask) => {
  const { readTask } = await openTaskDetail();
  await pressButton('Delete task');

  await pressAlertButton(answer);

  expect(await readTask()).toEqual(expectedTask);
});

test('an unknown task points to Trash', async () => {
  await renderApp({ url: `/task/${id}` });

  expect(await screen.findByRole('button', { name: 'Open Trash' })).toBeOnTheScreen();
});
