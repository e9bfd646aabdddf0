import type { TaskFilter } from '@planner/core/tasks/list-tasks';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useListTaskListsQuery } from './lists/lists-api';
import { useListTasksQuery } from './tasks-api';

const COMPLETED_PAGE_SIZE = 200;
const INBOX_FILTER: TaskFilter = { type: 'inbox' };

/** Holds what the Tasks page shows: the open tasks of a list, or the completed tasks page by page. */
export function useFilteredTasks() {
  const [chosenFilter, setChosenFilter] = useState(INBOX_FILTER);
  // Null while open tasks are shown.
  const [completedLimit, setCompletedLimit] = useState<number | null>(null);
  const { data: lists = [] } = useListTaskListsQuery();
  const isListDeleted = chosenFilter.type === 'list' && !lists.some(({ id }) => id === chosenFilter.listId);
  const openFilter = isListDeleted ? INBOX_FILTER : chosenFilter;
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
