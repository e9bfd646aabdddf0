import type { PulledRow } from '@planner/core/api/sync-endpoints';
import { sql, type Expression } from 'kysely';
import { matchIds } from './match-ids.ts';
import type { SyncRow } from './sync-tables.ts';

export function getRowKey({ entity, id }: Pick<SyncRow, 'entity' | 'id'>): string {
  return `${entity}/${id}`;
}

export function createSyncRow(row: Pick<SyncRow, 'entity' | 'id' | 'fields' | 'updatedAt'>): SyncRow {
  return {
    ...row,
    fieldTimes: {},
    initialLineHashes: null,
    lastCreatedAt: row.updatedAt,
    isWithdrawn: false,
    isPurged: false,
  };
}

export function toPulledRow({ entity, id, updatedAt, isPurged, fields }: SyncRow): PulledRow {
  return { entity, id, updatedAt, isPurged, fields };
}

export function selectSyncRows(condition: Expression<unknown>) {
  return sql<SyncRow>`(
    select entity, id, fields, "updatedAt", "fieldTimes", "initialLineHashes", "lastCreatedAt", "isWithdrawn",
      "isPurged"
    from "syncRows" where ${condition}
  )`;
}

export function selectSyncRowsById(ids: string[]) {
  return selectSyncRows(matchIds(ids, 'text'));
}
