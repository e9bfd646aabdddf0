import { countUnsentChanges } from '@planner/core/sync/count-unsent-changes';
import { listRejectedTitles, retryRejectedChanges } from '@planner/core/sync/rejected-changes';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';

export const { useCountUnsentChangesQuery, useListRejectedTitlesQuery, useRetryRejectedChangesMutation } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      countUnsentChanges: build.query({
        queryFn: createQueryFn(countUnsentChanges),
        providesTags: getTableTags('syncOps', 'eventChanges'),
      }),
      listRejectedTitles: build.query({
        queryFn: createQueryFn(listRejectedTitles),
        providesTags: getTableTags('syncOps'),
      }),
      retryRejectedChanges: build.mutation({ queryFn: createQueryFn(retryRejectedChanges) }),
    }),
  });
