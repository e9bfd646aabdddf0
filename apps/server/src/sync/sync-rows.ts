import { sql } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';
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

export function selectSyncRows(database: AccountDatabase) {
  return database
    .selectFrom('syncRows')
    .select(['entity', 'id', 'fields', 'updatedAt', 'fieldTimes', 'initialLineHashes'])
    .select(['lastCreatedAt', 'isWithdrawn', 'isPurged']);
}

export function selectSyncRowsById(database: AccountDatabase, ids: string[]) {
  return selectSyncRows(database).where(sql<boolean>`id = any(${ids})`);
}
