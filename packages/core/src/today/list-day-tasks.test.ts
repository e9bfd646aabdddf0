import { createTestContext } from '@planner/test/create-test-context';
import { createTask } from '../tasks/create-task.ts';
import { listDayTasks } from './list-day-tasks.ts';

test('timed tasks precede untimed tasks, which are ordered by priority, and completed tasks are last', async () => {
  const context = await createTestContext();
  const dueDate = '2027-03-08';
  await createTask(context, { title: 'Completed', dueDate, dueTime: '06:00', status: 'done' });
  await createTask(context, { title: 'Low', dueDate, priority: 1 });
  await createTask(context, { title: 'High', dueDate, priority: 3 });
  await createTask(context, { title: 'Timed', dueDate, dueTime: '18:00' });

  const tasks = await listDayTasks(context, { date: dueDate, includesEarlier: true });

  expect(tasks.map((task) => task.title)).toEqual(['Timed', 'High', 'Low', 'Completed']);
});

test.each([
  [true, 1],
  [false, 0],
])('with includesEarlier %s, an earlier task gives %i rows', async (includesEarlier, rowCount) => {
  const context = await createTestContext();
  await createTask(context, { title: 'Pay rent', dueDate: '2027-03-01' });

  expect(await listDayTasks(context, { date: '2027-03-08', includesEarlier })).toHaveLength(rowCount);
});
