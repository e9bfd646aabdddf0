import { addStep, moveStep, updateStep } from '@planner/core/tasks/edit-steps';
import { saveTaskNotes, saveTitle } from '@planner/core/tasks/edit-text';
import { getTaskDetail } from '@planner/core/tasks/get-task-detail';
import { rescheduleSeries, setTaskRepeat, setTaskTime } from '@planner/core/tasks/series/edit-schedule';
import { updateTask } from '@planner/core/tasks/update-tasks';
import { createQueryFn } from '../../../store/create-query-fn';
import { getTableTags, localApi } from '../../../store/local-api';

export const {
  useGetTaskDetailQuery,
  useUpdateTaskMutation,
  useSaveTitleMutation,
  useSaveTaskNotesMutation,
  useRescheduleSeriesMutation,
  useSetTaskTimeMutation,
  useSetTaskRepeatMutation,
  useAddStepMutation,
  useUpdateStepMutation,
  useMoveStepMutation,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    getTaskDetail: build.query({
      queryFn: createQueryFn(getTaskDetail),
      providesTags: getTableTags('tasks', 'taskLists', 'steps', 'notes', 'settings'),
    }),
    updateTask: build.mutation({ queryFn: createQueryFn(updateTask) }),
    saveTitle: build.mutation({ queryFn: createQueryFn(saveTitle) }),
    saveTaskNotes: build.mutation({ queryFn: createQueryFn(saveTaskNotes) }),
    rescheduleSeries: build.mutation({ queryFn: createQueryFn(rescheduleSeries) }),
    setTaskTime: build.mutation({ queryFn: createQueryFn(setTaskTime) }),
    setTaskRepeat: build.mutation({ queryFn: createQueryFn(setTaskRepeat) }),
    addStep: build.mutation({ queryFn: createQueryFn(addStep) }),
    updateStep: build.mutation({ queryFn: createQueryFn(updateStep) }),
    moveStep: build.mutation({ queryFn: createQueryFn(moveStep) }),
  }),
});
