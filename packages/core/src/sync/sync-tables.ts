import type { Generated } from 'kysely';
import type { Instant } from '../time/time-zone.ts';
import type { EntityName } from './entities.ts';

export interface SyncTables {
  syncOps: {
    sequence: Generated<number>;
    id: string;
    entity: EntityName;
    entityId: string;
    op: 'upsert' | 'delete';
    payload: { fields: object; baseText?: string };
    createdAt: Instant;
    attempts: Generated<number>;
    isSent: Generated<boolean>;
  };
}
