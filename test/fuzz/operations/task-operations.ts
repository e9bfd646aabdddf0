import { updateEntity } from '@planner/core/database/write-entities';
import { completeTask, reopenTask } from '@planner/core/tasks/complete-task';
import { createTask } from '@planner/core/tasks/create-task';
import { deleteTasks, restoreTasks } from '@planner/core/tasks/delete-task';
import { addStep, updateStep } from '@planner/core/tasks/edit-steps';
import { findOrCreateTaskList } from '@planner/core/tasks/lists/create-task-list';
import { deleteTaskList } from '@planner/core/tasks/lists/edit-task-lists';
import { moveTasks, rescheduleTasks } from '@planner/core/tasks/update-tasks';
import { defineRowOperation, editText } from './operation-helpers.ts';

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
    updateEntity(client, 'tasks', task.id, { notes: editText(task.notes, input) }),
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
  deleteStep: defineRowOperation('steps', (client, { id, title }, { model }) => {
    model.deleteWords(title);
    return updateStep(client, { id, deleted: true });
  }),
};
