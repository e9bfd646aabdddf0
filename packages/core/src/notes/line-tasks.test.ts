import { createTestContext } from '@planner/test/create-test-context';
import { completeTask, reopenTask } from '../tasks/complete-task.ts';
import { createTask } from '../tasks/create-task.ts';
import { getTask } from '../tasks/get-task.ts';
import { createNote } from './create-note.ts';
import { saveNoteBody } from './edit-note.ts';
import { getNoteBody } from './get-note-detail.ts';
import { createLineTask, findLineTask } from './line-tasks.ts';
import { deleteNote } from './note-status.ts';

const lineId = 'k3x9q2';

let context;
beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-08T14:00:00Z' });
});

async function makeTask(lineText, kind = 'plain') {
  const { id: noteId } = await createNote(context, { kind, bodyMarkdown: `${lineText} ^${lineId}` });
  const { task } = await createLineTask(context, { noteId, lineId, lineText, locale: 'en-US' });
  return { noteId, task };
}

async function replaceInBody(id, oldText, newText) {
  const baseText = await getNoteBody(context, id);
  await saveNoteBody(context, { id, baseText, text: baseText.replace(oldText, newText) });
}

test.each([
  [
    '- [ ] Pay **rent** friday at 9am !3',
    { title: 'Pay rent', dueDate: '2027-03-12', dueTime: '09:00', priority: 3 },
  ],
  ['## Read [[Trip plan|the plan]]', { title: 'Read the plan', dueDate: null }],
  ['> 1. Ask @sam about snake_case_names', { title: 'Ask @sam about snake_case_names', listId: null }],
  ['tomorrow', { title: 'tomorrow' }],
])('createLineTask parses %j', async (lineText, expected) => {
  const { task, noteId } = await makeTask(lineText);

  expect(task).toMatchObject({ ...expected, sourceNoteId: noteId, sourceLineId: lineId });
});

test('an @name of an existing list selects that list', async () => {
  const { listId } = await createTask(context, { title: 'Sweep', listName: 'Home' });

  expect((await makeTask('Pay rent @home')).task).toMatchObject({ title: 'Pay rent', listId });
});

test("a log entry's time stamp is not a due time", async () => {
  const { task } = await makeTask('- 14:05 send the contract', 'dailyLog');

  expect(task).toMatchObject({ title: 'send the contract', dueTime: null });
});

test('an empty line is refused', async () => {
  await expect(makeTask('- [ ] ')).rejects.toThrow('Write the task on this line first.');
});

test('a line that has a task does not get a second one', async () => {
  const { task, noteId } = await makeTask('Pay rent');

  const result = await createLineTask(context, { noteId, lineId, lineText: 'Pay rent', locale: 'en-US' });

  expect(result).toMatchObject({ isNew: false, task: { id: task.id } });
});

test.each([
  ['[ ]', '[x]', 'done'],
  ['[x]', '[ ]', 'open'],
])('changing %s to %s makes the task %s', async (oldBox, newBox, status) => {
  const { task, noteId } = await makeTask(`- ${oldBox} Pay rent`);

  await replaceInBody(noteId, oldBox, newBox);

  expect(await getTask(context, task.id)).toMatchObject({ status });
});

test.each([
  ['completing', '- [ ] Pay', completeTask, 'Intro\n- [x] Pay ^k3x9q2'],
  ['reopening', '- [x] Pay', reopenTask, 'Intro\n- [ ] Pay ^k3x9q2'],
  ['completing', 'Pay [a] bill', completeTask, 'Intro\nPay [a] bill ^k3x9q2'],
])('%s the task of %j sets only its checkbox', async (_, lineText, changeStatus, expected) => {
  const { task, noteId } = await makeTask(lineText);
  await replaceInBody(noteId, /^/, 'Intro\n');

  await changeStatus(context, task.id);

  expect(await getNoteBody(context, noteId)).toBe(expected);
});

test("editing a checked line does not complete its repeating task's successor", async () => {
  const { noteId } = await makeTask('- [ ] Stretch every day');
  await replaceInBody(noteId, '[ ]', '[x]');

  await replaceInBody(noteId, 'Stretch', 'Stretch well');

  expect(await findLineTask(context, { noteId, lineId })).toMatchObject({
    status: 'open',
    dueDate: '2027-03-09',
  });
});

test("cutting and pasting a checked line does not complete its repeating task's successor", async () => {
  const { noteId } = await makeTask('- [x] Stretch every day');

  await replaceInBody(noteId, /.+/, '');
  await replaceInBody(noteId, '', '- [x] Stretch every day ^k3x9q2');

  expect(await findLineTask(context, { noteId, lineId })).toMatchObject({ dueDate: '2027-03-09' });
});

test('completing a task does not edit its note in Trash', async () => {
  const { task, noteId } = await makeTask('- [ ] Pay');
  await deleteNote(context, noteId);

  await completeTask(context, task.id);

  expect(await getNoteBody(context, noteId)).toBe('- [ ] Pay ^k3x9q2');
});
