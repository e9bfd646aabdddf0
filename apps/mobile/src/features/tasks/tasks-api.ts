import { completeTask, reopenTask } from '@planner/core/tasks/complete-task';
import { createTask } from '@planner/core/tasks/create-task';
import { createQueryFn } from '../../store/create-query-fn';
import { localApi } from '../../store/local-api';

export const tasksApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    createTask: build.mutation({ queryFn: createQueryFn(createTask) }),
    completeTask: build.mutation({ queryFn: createQueryFn(completeTask) }),
    reopenTask: build.mutation({ queryFn: createQueryFn(reopenTask) }),
  }),
});

export const { useCreateTaskMutation } = tasksApi;
