import type { TaskFilter } from '@planner/core/tasks/list-tasks';
import type { MergedTaskList } from '@planner/core/tasks/lists/list-task-lists';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useListTaskListsQuery } from './lists/lists-api';
import { useListTasksQuery } from './tasks-api';

const COMPLETED_PAGE_SIZE = 200;
const INBOX_FILTER: TaskFilter = { type: 'inbox' };

/** Follows a list that was merged into another, and replaces a deleted one with the Inbox. */
function resolveFilter(filter: TaskFilter, lists: MergedTaskList[]): TaskFilter {
  if (filter.type !== 'list') {
    return filter;
  }
  const list = lists.find(({ rowIds }) => rowIds.includes(filter.listId));
  return list ? { type: 'list', listId: list.id } : INBOX_FILTER;
}

/** Holds what the Tasks page shows: the open tasks of a list, or the completed tasks page by page. */
export function useFilteredTasks() {
  const [chosenFilter, setChosenFilter] = useState(INBOX_FILTER);
  // Null while open tasks are shown.
  const [completedLimit, setCompletedLimit] = useState<number | null>(null);
  const { data: lists = [] } = useListTaskListsQuery();
  const openFilter = resolveFilter(chosenFilter, lists);
  const filter: TaskFilter =
    completedLimit === null ? openFilter : { type: 'completed', limit: completedLimit };
  // Editors save on every keystroke, and each save would read the whole list again behind them.
  const { data: tasks } = useListTasksQuery(filter, { skip: !useIsFocused() });

  function selectFilter(nextFilter: TaskFilter): void {
    setChosenFilter(nextFilter);
    setCompletedLimit(null);
  }

  function toggleCompleted(): void {
    setCompletedLimit(completedLimit === null ? COMPLETED_PAGE_SIZE : null);
  }

  function loadNextPage(): void {
    if (tasks?.length === completedLimit) {
      setCompletedLimit(tasks.length + COMPLETED_PAGE_SIZE);
    }
  }

  return { lists, filter, tasks, selectFilter, toggleCompleted, loadNextPage };
}
