import { createNote } from '@planner/core/notes/create-note';
import { getNote } from '@planner/core/notes/get-note';
import { connectEditor } from '@planner/test/connect-editor';
import { pressAlertButton } from '@planner/test/native-dialogs';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { pressButton, submitText, typeText } from '@planner/test/screen-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const id = '0d3f6c1a-52b7-4e0c-8a19-7c4e2b9d5f60';

async function openNote(fields = {}, query = '') {
  const { context } = await renderApp({
    url: `/note/${id}${query}`,
    seedDatabase: (seedContext) =>
      createNote(seedContext, { id, title: 'Trip plan', bodyMarkdown: 'Lisbon', ...fields }),
  });
  return { context, editor: await connectEditor() };
}

test('the editor receives the system font scale', async () => {
  const { editor } = await openNote();

  expect(editor.props.fontSize).toBe(16 * Dimensions.get('window').fontScale);
});

test.each([
  ['?line=k3x9q2', 9],
  ['?search=pay', 6],
])('with %s, the editor opens at offset %i', async (query, expected) => {
  const { editor } = await openNote({ bodyMarkdown: 'Intro\nPay ^k3x9q2' }, query);

  expect(editor.targetOffset).toBe(expected);
});

test('the props, which are resent on each render, do not contain the text', async () => {
  const { editor } = await openNote();

  expect(JSON.stringify(editor.props)).not.toContain('Lisbon');
});

test.each([
  ['Bold', 'bold'],
  ['Undo', 'undo'],
  ['Done', 'blur'],
])('the %s button sends the command %s', async (label, command) => {
  const { editor } = await openNote();
  await editor.callAction('onFocus');

  await pressButton(label);

  expect(editor.runCommand).toHaveBeenLastCalledWith(command);
});

test("the title's return key focuses the WebView and the editor", async () => {
  const { editor } = await openNote();

  await submitText('Title', 'Trip');

  expect(editor.webView.props.pageWindow.requestFocus).toHaveBeenCalled();
  expect(editor.runCommand).toHaveBeenCalledWith('focus');
});

test('Make task gives the editor a line id', async () => {
  const { editor } = await openNote();
  await editor.callAction('onFocus');

  await pressButton('Make task');

  expect(editor.makeTask).toHaveBeenCalledWith(expect.stringMatching(/^[a-z0-9]{6}$/));
});

test('a toast tells when a new task is due', async () => {
  const { editor } = await openNote();

  await editor.callAction('createTask', 'k3x9q2', '- [ ] Book the hotel tomorrow at 9am');

  expect(await screen.findByText('Task added for Tomorrow, 09:00')).toBeOnTheScreen();
});

test('the link glyph opens its task', async () => {
  const { editor } = await openNote();
  await editor.callAction('createTask', 'k3x9q2', 'Book the hotel');

  await editor.callAction('openLink', 'task', 'k3x9q2');

  expect(await screen.findByDisplayValue('Book the hotel')).toBeOnTheScreen();
});

test('renaming a note updates the links to it', async () => {
  const { context } = await openNote();
  const linkingNote = await act(() => createNote(context, { bodyMarkdown: 'See [[Trip plan]]' }));

  await typeText('Title', 'Lisbon');
  await typeText('Title', 'Lisbon trip');
  await fireEvent(screen.getByLabelText('Title'), 'blur');

  expect(await getNote(context, linkingNote.id)).toMatchObject({ bodyMarkdown: 'See [[Lisbon trip]]' });
});

test('Archive archives the note', async () => {
  const { context } = await openNote();

  await pressButton('Note actions');
  await pressButton('Archive');

  expect(await getNote(context, id)).toMatchObject({ archived: true });
});

test('Delete moves the note to Trash after a confirmation', async () => {
  const { context } = await openNote();

  await pressButton('Note actions');
  await pressButton('Delete');
  await pressAlertButton('Delete');

  expect(await getNote(context, id)).toMatchObject({ deleted: true });
});

test('a note in Trash is read-only', async () => {
  const { editor } = await openNote({ deleted: true, deletedAt: '2027-03-08T08:00:00.000Z' });

  expect(editor.props.isReadOnly).toBe(true);
});

test('restoring a version replaces the text in the open editor', async () => {
  const { editor } = await openNote({ createdAt: '2027-03-01T08:00:00.000Z' });
  await editor.appendText(' and Porto');
  await advanceTime(1000);

  await pressButton('Note actions');
  await pressButton('Version history');
  await pressButton(/6 characters/);
  await pressButton('Restore this version');
  await advanceTime(1000);

  expect(editor.text).toBe('Lisbon');
});

test('an unknown id shows that the note was not found', async () => {
  await renderApp({ url: '/note/unknown' });

  expect(await screen.findByText('Note not found')).toBeOnTheScreen();
});
