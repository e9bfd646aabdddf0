import type { Instant } from '../time/time-zone.ts';

export interface ImportTables {
  importBatches: { id: string; source: string; createdAt: Instant; itemsAdded: number; itemsSkipped: number };
}
