import { completeTasks, reopenTasks } from '@planner/core/tasks/complete-task';
import { createTask } from '@planner/core/tasks/create-task';
import { deleteTasks, restoreTasks } from '@planner/core/tasks/delete-task';
import { listTasks } from '@planner/core/tasks/list-tasks';
import { skipOccurrences } from '@planner/core/tasks/series/skip-occurrences';
import { moveTasks, rescheduleTasks, undoTaskChange } from '@planner/core/tasks/update-tasks';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';

export const tasksApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listTasks: build.query({
      queryFn: createQueryFn(listTasks),
      providesTags: getTableTags('tasks', 'taskLists', 'steps', 'notes'),
    }),
    createTask: build.mutation({ queryFn: createQueryFn(createTask) }),
    completeTasks: build.mutation({ queryFn: createQueryFn(completeTasks) }),
    reopenTasks: build.mutation({ queryFn: createQueryFn(reopenTasks) }),
    rescheduleTasks: build.mutation({ queryFn: createQueryFn(rescheduleTasks) }),
    moveTasks: build.mutation({ queryFn: createQueryFn(moveTasks) }),
    skipOccurrences: build.mutation({ queryFn: createQueryFn(skipOccurrences) }),
    undoTaskChange: build.mutation({ queryFn: createQueryFn(undoTaskChange) }),
    deleteTasks: build.mutation({ queryFn: createQueryFn(deleteTasks) }),
    restoreTasks: build.mutation({ queryFn: createQueryFn(restoreTasks) }),
  }),
});

export const { useListTasksQuery, useCreateTaskMutation } = tasksApi;
