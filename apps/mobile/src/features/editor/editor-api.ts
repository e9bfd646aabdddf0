import { deleteNoteIfEmpty, saveNoteBody, saveNoteTitle } from '@planner/core/notes/edit-note';
import { getNoteDetail } from '@planner/core/notes/get-note-detail';
import { createLineTask, findLineTask } from '@planner/core/notes/line-tasks';
import { renameNoteLinks, resolveNoteLink } from '@planner/core/notes/note-links';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';

export const editorApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getNoteDetail: build.query({
      queryFn: createQueryFn(getNoteDetail),
      providesTags: getTableTags('notes', 'tasks'),
    }),
    findLineTask: build.query({ queryFn: createQueryFn(findLineTask) }),
    saveNoteTitle: build.mutation({ queryFn: createQueryFn(saveNoteTitle) }),
    saveNoteBody: build.mutation({ queryFn: createQueryFn(saveNoteBody) }),
    deleteNoteIfEmpty: build.mutation({ queryFn: createQueryFn(deleteNoteIfEmpty) }),
    createLineTask: build.mutation({ queryFn: createQueryFn(createLineTask) }),
    resolveNoteLink: build.mutation({ queryFn: createQueryFn(resolveNoteLink) }),
    renameNoteLinks: build.mutation({ queryFn: createQueryFn(renameNoteLinks) }),
  }),
});
