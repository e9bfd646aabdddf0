import { createNote } from '@planner/core/notes/create-note';
import { findNote } from '@planner/core/notes/get-note';
import { addLogEntry, getDailyLogId } from '@planner/core/today/daily-log';
import { connectEditor } from '@planner/test/connect-editor';
import { getAlertMessage } from '@planner/test/native-dialogs';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { pressButton, typeText } from '@planner/test/screen-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { sql } from 'kysely';
import { Platform } from 'react-native';

const id = getDailyLogId('2027-03-08');
const EDITED_AT = '2027-03-01T08:00:00.000Z';

async function openNote() {
  const app = await renderApp({
    seedDatabase: (context) => createNote(context, { id, bodyMarkdown: 'Plan\n', editedAt: EDITED_AT }),
  });
  await act(async () => router.push(`/note/${id}`));
  return { ...app, editor: await connectEditor() };
}

async function goBack() {
  await act(async () => router.back());
  await advanceTime(0);
}

test('typed text is saved without any action', async () => {
  const { context, editor } = await openNote();

  await editor.appendText('bring keys');
  await advanceTime(1000);

  expect(await findNote(context, id)).toMatchObject({ bodyMarkdown: 'Plan\nbring keys' });
});

test('text typed just before going back is present on reopening and queued for sync', async () => {
  const { context, editor } = await openNote();

  await editor.appendText('bring keys');
  await goBack();
  await act(async () => router.push(`/note/${id}`));

  expect((await connectEditor()).text).toBe('Plan\nbring keys');
  const syncOps = await context.database.selectFrom('syncOps').selectAll().execute();
  expect(JSON.stringify(syncOps)).toContain('bring keys');
});

test('a keystroke and its save send only an empty reply to the WebView', async () => {
  const { editor } = await openNote();
  await advanceTime(1000);
  const dispatchEvent = jest.spyOn(editor.webView.props.pageWindow, 'dispatchEvent');

  await editor.appendText('a');
  await advanceTime(1000);
  await advanceTime(1000);

  expect(dispatchEvent.mock.calls.map(([{ detail }]) => detail.data)).toEqual([
    { actionId: 'onEdit', uid: expect.any(String) },
  ]);
});

test('backgrounding saves at once', async () => {
  const { context, services, editor } = await openNote();

  await editor.appendText('bring keys');
  await act(async () => services.device.emitBackground());

  expect(await findNote(context, id)).toMatchObject({ bodyMarkdown: 'Plan\nbring keys' });
});

test('opening another screen saves at once', async () => {
  const { context, editor } = await openNote();

  await editor.appendText('bring keys');
  await act(async () => router.push('/trash'));
  await advanceTime(0);

  expect(await findNote(context, id)).toMatchObject({ bodyMarkdown: 'Plan\nbring keys' });
});

test('opening and leaving a note does not change editedAt', async () => {
  const { context } = await openNote();

  await advanceTime(1000);
  await goBack();

  expect(await findNote(context, id)).toMatchObject({ editedAt: EDITED_AT });
});

test('a log entry merges with text that is not saved yet', async () => {
  const { context, editor } = await openNote();

  await editor.appendText('typed\n');
  await act(() => addLogEntry(context, 'logged'));
  await advanceTime(1000);

  expect(editor.text).toBe('Plan\ntyped\n- 10:30 logged\n');
});

describe('after the WebView process is terminated', () => {
  async function restartEditor(editor) {
    await fireEvent(
      editor.webView,
      Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone',
    );
    return connectEditor();
  }

  test('the new editor has the text that was not saved yet', async () => {
    const { editor } = await openNote();
    await editor.appendText('bring keys');

    expect((await restartEditor(editor)).text).toBe('Plan\nbring keys');
  });

  test('external edits reach the new editor', async () => {
    const { context, editor } = await openNote();
    const newEditor = await restartEditor(editor);

    await act(() => addLogEntry(context, 'logged'));
    await advanceTime(1000);

    expect(newEditor.text).toBe('Plan\n- 10:30 logged\n');
  });
});

describe('when a save fails', () => {
  let context;
  beforeEach(async () => {
    const app = await openNote();
    context = app.context;
    app.services.reportError.mockImplementation();
    await sql`create trigger failWrite before update on notes begin select raise(abort, 'disk full'); end`.execute(
      context.database,
    );
    await app.editor.appendText('bring keys');
    await screen.findByText('Your latest changes aren’t saved.');
  });

  test('Retry saves the text', async () => {
    await sql`drop trigger failWrite`.execute(context.database);

    await pressButton('Retry');

    expect(await findNote(context, id)).toMatchObject({ bodyMarkdown: 'Plan\nbring keys' });
  });

  test('a typed title stays in its field', async () => {
    await typeText('Title', 'Trip');

    await fireEvent(screen.getByLabelText('Title'), 'blur');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Trip');
  });

  test('going back asks first', async () => {
    await goBack();

    expect(getAlertMessage()).toBe('Your latest changes to this note couldn’t be saved.');
  });
});

test('the title is saved on each keystroke', async () => {
  const { context } = await openNote();

  await typeText('Title', 'Trip pl');

  expect(await findNote(context, id)).toMatchObject({ title: 'Trip pl' });
});
