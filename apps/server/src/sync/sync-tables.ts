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

export interface ProcessedOp {
  id: string;
  /** A repeated op must get its first answer, or a lost response would turn a rejection into a success. */
  rejectionReason: Rejection['reason'] | null;
}

export interface SyncTables {
  syncRows: SyncRow & {
    sequence: number;
    /** The size of `fields` as JSON. */
    byteCount: number;
    purgeAt: Date | null;
  };
  processedOps: ProcessedOp;
  /** One row per commit. `previousSequence` is unique, so only one commit can follow another. */
  syncCheckpoints: { previousSequence: number; sequence: number; id: Generated<string> };
}
