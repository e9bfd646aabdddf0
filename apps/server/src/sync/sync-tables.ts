import type { Rejection } from '@planner/core/api/sync-endpoints';
import type { EntityName } from '@planner/core/sync/entities';
import type { Instant } from '@planner/core/time/time-zone';
import type { Generated } from 'kysely';

export type Fields = Record<string, unknown>;

/** A synced entity with the metadata that merging needs. */
export interface SyncRow {
  entity: EntityName;
  id: string;
  fields: Fields;
  updatedAt: Instant;
  /** The time of each field's last edit. A field that has its initial value is absent. */
  fieldTimes: Record<string, Instant>;
  /** Identifies the lines that the row was created with. Null while the text is unchanged. */
  initialLineHashes: string[] | null;
  /** The time of the latest creation. Several devices can create one deterministic id. */
  lastCreatedAt: Instant;
  /** True when the row was deleted by undoing its creation. */
  isWithdrawn: boolean;
  isPurged: boolean;
}

export interface SyncTables {
  syncRows: SyncRow & {
    sequence: number;
    /** The size of `fields` as JSON. */
    byteCount: number;
    purgeAt: Date | null;
  };
  processedOps: { id: string; rejectionReason: Rejection['reason'] | null };
  syncCheckpoints: { sequence: number; id: Generated<string> };
}
