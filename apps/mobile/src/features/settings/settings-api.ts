import { getSettings } from '@planner/core/settings/get-settings';
import { updateSettings } from '@planner/core/settings/update-settings';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';

export const { useGetSettingsQuery, useUpdateSettingsMutation } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query({ queryFn: createQueryFn(getSettings), providesTags: getTableTags('settings') }),
    updateSettings: build.mutation({ queryFn: createQueryFn(updateSettings) }),
  }),
});
