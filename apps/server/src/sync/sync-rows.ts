import type { PulledRow } from '@planner/core/api/sync-endpoints';
import type { AccountDatabase } from '../database/account-tables.ts';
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

export function selectSyncRows(database: AccountDatabase) {
  return database
    .selectFrom('syncRows')
    .select(['entity', 'id', 'fields', 'updatedAt', 'fieldTimes', 'initialLineHashes'])
    .select(['lastCreatedAt', 'isWithdrawn', 'isPurged']);
}

export function selectSyncRowsById(database: AccountDatabase, ids: string[]) {
  return selectSyncRows(database).where(matchIds(ids, 'text'));
}
