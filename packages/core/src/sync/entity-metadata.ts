import type { Instant } from '../time/time-zone.ts';

/** The columns of a synced row that are not editable fields. */
export type EntityMetadata = {
  id: string;
  updatedAt: Instant;
};
