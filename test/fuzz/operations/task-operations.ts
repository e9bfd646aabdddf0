import { completeTask, reopenTask } from '@planner/core/tasks/complete-task';
import { createTask } from '@planner/core/tasks/create-task';
import { deleteTasks, restoreTasks } from '@planner/core/tasks/delete-task';
import { addStep, moveStep, updateStep } from '@planner/core/tasks/edit-steps';
import { saveTaskNotes, saveTitle } from '@planner/core/tasks/edit-text';
import { findOrCreateTaskList } from '@planner/core/tasks/lists/create-task-list';
import { deleteTaskList } from '@planner/core/tasks/lists/edit-task-lists';
import { setTaskRepeat, setTaskTime } from '@planner/core/tasks/series/edit-schedule';
import { skipOccurrences } from '@planner/core/tasks/series/skip-occurrences';
import { moveTasks, rescheduleTasks } from '@planner/core/tasks/update-tasks';
import { defineRowOperation } from './define-row-operation.ts';
import { editText } from './edit-text.ts';

export const taskOperations = {
  createTask: (client, { model }) => createTask(client, { title: model.createWord() }),
  createRepeatingTask: (client, { model }) =>
    createTask(client, {
      title: model.createWord(),
      notes: model.createWord(),
      dueDate: '2027-03-07',
      repeatRule: 'FREQ=DAILY',
    }),
  editTaskNotes: defineRowOperation('tasks', (client, task, input) =>
    saveTaskNotes(client, { id: task.id, baseText: task.notes, text: editText(task.notes, input) }),
  ),
  // Titles are last-write-wins, so the model does not expect the new one to survive.
  renameTask: defineRowOperation('tasks', (client, { id, title }, { model, lineIndex }) => {
    model.deleteWords(title);
    return saveTitle(client, { entity: 'tasks', id, baseText: title, text: `Title ${lineIndex}` });
  }),
  toggleRepeat: defineRowOperation('tasks', (client, { id, repeatRule }) =>
    setTaskRepeat(client, {
      id,
      repeatRule: repeatRule === null ? 'FREQ=WEEKLY' : null,
      repeatFrom: 'schedule',
    }),
  ),
  setSeriesTime: defineRowOperation('tasks', (client, { id }, { lineIndex }) =>
    setTaskTime(client, { id, dueTime: `1${lineIndex}:00`, scope: 'series' }),
  ),
  skipOccurrence: defineRowOperation(
    'tasks',
    (client, { id }) => skipOccurrences(client, { id, scope: 'current' }),
    (task) => !task.deleted && task.status === 'open' && task.repeatRule !== null,
  ),
  toggleTask: defineRowOperation('tasks', (client, { id, status }) =>
    status === 'open' ? completeTask(client, id) : reopenTask(client, id),
  ),
  rescheduleTask: defineRowOperation('tasks', (client, { id, dueDate, repeatRule }, { lineIndex }) => {
    const clearsDate = dueDate !== null && repeatRule === null;
    return rescheduleTasks(client, {
      ids: [id],
      dueDate: clearsDate ? null : '2027-03-10',
      dueTime: `0${lineIndex}:00`,
    });
  }),
  deleteTask: defineRowOperation('tasks', (client, { id }) => deleteTasks(client, [id])),
  restoreTask: defineRowOperation(
    'tasks',
    (client, { id }) => restoreTasks(client, [id]),
    (task) => task.deletedAt !== null,
  ),
  moveTask: defineRowOperation('tasks', async (client, { id }, { lineIndex }) => {
    const listId = await findOrCreateTaskList(client, { name: ['Home', 'home', 'Work'][lineIndex % 3] });
    await moveTasks(client, { ids: [id], listId });
  }),
  deleteList: defineRowOperation('taskLists', (client, { id }) => deleteTaskList(client, id)),
  addStep: defineRowOperation('tasks', (client, { id }, { model }) =>
    addStep(client, { taskId: id, title: model.createWord() }),
  ),
  toggleStep: defineRowOperation('steps', (client, { id, done }) => updateStep(client, { id, done: !done })),
  moveStep: defineRowOperation('steps', (client, { id, taskId }) =>
    moveStep(client, { id, taskId, targetIndex: 0 }),
  ),
  deleteStep: defineRowOperation('steps', (client, { id, title }, { model }) => {
    model.deleteWords(title);
    return updateStep(client, { id, deleted: true });
  }),
};
