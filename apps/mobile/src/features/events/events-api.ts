import type { EventTime } from '@planner/core/calendar/calendar-event';
import { deleteEvent, updateEvent } from '@planner/core/calendar/edit-events';
import {
  discardEventForm,
  loadEventForm,
  saveEventForm,
  type EventForm,
} from '@planner/core/calendar/form/event-form';
import { setStoredEdits } from '@planner/core/calendar/form/stored-edits';
import { getEvent } from '@planner/core/calendar/get-event';
import {
  ensureEventNote,
  findEventNote,
  findPreviousEventNote,
} from '@planner/core/calendar/notes/event-notes';
import { dismissRejectedChange, listRejectedChanges } from '@planner/core/calendar/rejected-changes';
import type { CoreContext } from '@planner/core/core-context';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';

function storeEventEdits(context: CoreContext, { id, edits }: Pick<EventForm, 'id' | 'edits'>) {
  return setStoredEdits(context, id, edits);
}

function setEventTime(context: CoreContext, { id, start, end, allDay }: EventTime & { id: string }) {
  return updateEvent(context, id, { start, end, allDay });
}

export const eventsApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getEvent: build.query({
      queryFn: createQueryFn(getEvent),
      providesTags: getTableTags('events', 'calendars'),
    }),
    findEventNote: build.query({
      queryFn: createQueryFn(findEventNote),
      providesTags: getTableTags('notes'),
    }),
    findPreviousEventNote: build.query({
      queryFn: createQueryFn(findPreviousEventNote),
      providesTags: getTableTags('notes'),
    }),
    listRejectedChanges: build.query({
      queryFn: createQueryFn(listRejectedChanges),
      providesTags: getTableTags('rejectedEventChanges'),
    }),
    // Read once each time the form opens, so it has no tags and is not cached.
    loadEventForm: build.query({ queryFn: createQueryFn(loadEventForm), keepUnusedDataFor: 0 }),
    storeEventEdits: build.mutation({ queryFn: createQueryFn(storeEventEdits) }),
    saveEventForm: build.mutation({ queryFn: createQueryFn(saveEventForm) }),
    discardEventForm: build.mutation({ queryFn: createQueryFn(discardEventForm) }),
    setEventTime: build.mutation({ queryFn: createQueryFn(setEventTime) }),
    deleteEvent: build.mutation({ queryFn: createQueryFn(deleteEvent) }),
    ensureEventNote: build.mutation({ queryFn: createQueryFn(ensureEventNote) }),
    dismissRejectedChange: build.mutation({ queryFn: createQueryFn(dismissRejectedChange) }),
  }),
});

export const {
  useGetEventQuery,
  useFindEventNoteQuery,
  useFindPreviousEventNoteQuery,
  useListRejectedChangesQuery,
  useLoadEventFormQuery,
  useStoreEventEditsMutation,
  useSaveEventFormMutation,
  useDiscardEventFormMutation,
  useSetEventTimeMutation,
  useDeleteEventMutation,
  useEnsureEventNoteMutation,
  useDismissRejectedChangeMutation,
} = eventsApi;
