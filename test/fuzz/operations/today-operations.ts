import { addLogEntry } from '@planner/core/today/daily-log';
import { moveOverdueTasks } from '@planner/core/today/move-overdue-tasks';

export const todayOperations = {
  addLogEntry: (client, { model }) => addLogEntry(client, model.createWord()),
  moveOverdueTasks: (client) => moveOverdueTasks(client),
};
