import { searchAll } from '@planner/core/search/search-all';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';

export const { useSearchAllQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    searchAll: build.query({
      queryFn: createQueryFn(searchAll),
      providesTags: getTableTags('notes', 'tasks', 'steps', 'events', 'calendars'),
      keepUnusedDataFor: 0,
    }),
  }),
});
