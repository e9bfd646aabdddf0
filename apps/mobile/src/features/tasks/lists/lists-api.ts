import { createTaskList } from '@planner/core/tasks/lists/create-task-list';
import { deleteTaskList, moveTaskList, updateTaskList } from '@planner/core/tasks/lists/edit-task-lists';
import { listTaskLists } from '@planner/core/tasks/lists/list-task-lists';
import { createQueryFn } from '../../../store/create-query-fn';
import { getTableTags, localApi } from '../../../store/local-api';

export const {
  useListTaskListsQuery,
  useCreateTaskListMutation,
  useUpdateTaskListMutation,
  useMoveTaskListMutation,
  useDeleteTaskListMutation,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    listTaskLists: build.query({
      queryFn: createQueryFn(listTaskLists),
      providesTags: getTableTags('taskLists'),
    }),
    createTaskList: build.mutation({ queryFn: createQueryFn(createTaskList) }),
    updateTaskList: build.mutation({ queryFn: createQueryFn(updateTaskList) }),
    moveTaskList: build.mutation({ queryFn: createQueryFn(moveTaskList) }),
    deleteTaskList: build.mutation({ queryFn: createQueryFn(deleteTaskList) }),
  }),
});
