import { listTrash } from '@planner/core/trash/list-trash';
import { restoreTrashItem } from '@planner/core/trash/restore-trash-item';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';

export const { useListTrashQuery, useRestoreTrashItemMutation } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listTrash: build.query({
      queryFn: createQueryFn(listTrash),
      providesTags: getTableTags('notes', 'tasks'),
    }),
    restoreTrashItem: build.mutation({ queryFn: createQueryFn(restoreTrashItem) }),
  }),
});
