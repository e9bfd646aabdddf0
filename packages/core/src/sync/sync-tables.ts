import type { Generated } from 'kysely';
import type { SyncOp } from './sync-op.ts';

export interface SyncState {
  /** This device has every server change up to this sequence number. */
  cursor: number;
  /** The server's latest commit that this device knows of. */
  checkpointId: string | null;
  checkpointSequence: number;
  /** Counts the applied server responses, so that a tab can detect another tab's progress. */
  revision: number;
  /** Ops up to this `sequence` are immutable, because the server may have applied them. */
  sentSequence: number;
}

export interface SyncTables {
  syncOps: SyncOp & {
    sequence: Generated<number>;
    /** The number of pushes that the server answered with an error. */
    attempts: Generated<number>;
    isRejected: Generated<boolean>;
  };
  /** One row. */
  syncState: SyncState;
}
