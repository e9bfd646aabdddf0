import { listEvents } from '@planner/core/calendar/list-events';
import { addLogEntry, listLogEntries } from '@planner/core/today/daily-log';
import { listDayNotes } from '@planner/core/today/list-day-notes';
import { listDayTasks } from '@planner/core/today/list-day-tasks';
import { moveOverdueTasks, undoOverdueMove } from '@planner/core/today/move-overdue-tasks';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';

export const {
  useListDayEventsQuery,
  useListDayTasksQuery,
  useListLogEntriesQuery,
  useListDayNotesQuery,
  useAddLogEntryMutation,
  useMoveOverdueTasksMutation,
  useUndoOverdueMoveMutation,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    listDayEvents: build.query({
      queryFn: createQueryFn(listEvents),
      providesTags: getTableTags('events', 'calendars'),
    }),
    listDayTasks: build.query({
      queryFn: createQueryFn(listDayTasks),
      providesTags: getTableTags('tasks', 'taskLists', 'steps', 'notes'),
    }),
    listLogEntries: build.query({
      queryFn: createQueryFn(listLogEntries),
      providesTags: getTableTags('notes'),
    }),
    listDayNotes: build.query({
      queryFn: createQueryFn(listDayNotes),
      providesTags: getTableTags('notes', 'events', 'calendars'),
    }),
    addLogEntry: build.mutation({ queryFn: createQueryFn(addLogEntry) }),
    moveOverdueTasks: build.mutation({ queryFn: createQueryFn(moveOverdueTasks) }),
    undoOverdueMove: build.mutation({ queryFn: createQueryFn(undoOverdueMove) }),
  }),
});
