import type { TableName } from '@planner/core/database/local-tables';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Failure } from './describe-failure';

/**
 * Short reads and writes of the local database. Features add theirs with `injectEndpoints`.
 * A query names the tables that it reads; a mutation needs no tags, because the database reports its writes.
 */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['table'],
  endpoints: () => ({}),
});

export function getTableTags(...tables: TableName[]) {
  return tables.map((id) => ({ type: 'table' as const, id }));
}
