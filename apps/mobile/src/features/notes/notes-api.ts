import { createNote } from '@planner/core/notes/create-note';
import { countNotes, listNotes, listTags } from '@planner/core/notes/list-notes';
import { deleteNote, restoreNote, setNoteArchived } from '@planner/core/notes/note-status';
import { findVersionBody, listNoteVersions, restoreNoteVersion } from '@planner/core/notes/note-versions';
import { listOwnTemplates } from '@planner/core/notes/templates';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';

const providesTags = getTableTags('notes');

export const {
  useListNotesQuery,
  useCountNotesQuery,
  useListTagsQuery,
  useListOwnTemplatesQuery,
  useListNoteVersionsQuery,
  useFindVersionBodyQuery,
  useCreateNoteMutation,
  useSetNoteArchivedMutation,
  useDeleteNoteMutation,
  useRestoreNoteMutation,
  useRestoreNoteVersionMutation,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    listNotes: build.query({ queryFn: createQueryFn(listNotes), providesTags, keepUnusedDataFor: 0 }),
    countNotes: build.query({ queryFn: createQueryFn(countNotes), providesTags }),
    listTags: build.query({ queryFn: createQueryFn(listTags), providesTags }),
    listOwnTemplates: build.query({ queryFn: createQueryFn(listOwnTemplates), providesTags }),
    listNoteVersions: build.query({ queryFn: createQueryFn(listNoteVersions), providesTags }),
    findVersionBody: build.query({ queryFn: createQueryFn(findVersionBody), providesTags }),
    createNote: build.mutation({ queryFn: createQueryFn(createNote) }),
    setNoteArchived: build.mutation({ queryFn: createQueryFn(setNoteArchived) }),
    deleteNote: build.mutation({ queryFn: createQueryFn(deleteNote) }),
    restoreNote: build.mutation({ queryFn: createQueryFn(restoreNote) }),
    restoreNoteVersion: build.mutation({ queryFn: createQueryFn(restoreNoteVersion) }),
  }),
});
