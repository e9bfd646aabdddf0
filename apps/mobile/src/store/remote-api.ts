import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Failure } from './describe-failure';

/**
 * Operations that wait for the network, a system dialog or a large file. They are separate from localApi
 * because RTK Query delays an API's tag invalidation until all of its pending operations have finished.
 */
export const remoteApi = createApi({
  reducerPath: 'remoteApi',
  baseQuery: fakeBaseQuery<Failure>(),
  endpoints: () => ({}),
});
