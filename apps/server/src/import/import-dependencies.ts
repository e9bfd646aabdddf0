import { fetchTodoistTasks } from './fetch-todoist-tasks.ts';

export interface ImportDependencies {
  fetchTodoistTasks: typeof fetchTodoistTasks;
}

export function createImportDependencies(): ImportDependencies {
  return { fetchTodoistTasks };
}
