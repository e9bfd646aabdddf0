import type { Schema } from '@planner/core/api/endpoint';
import type { Queue } from 'pg-boss';

export interface JobDefinition<Data extends object = object> {
  name: string;
  /** Stored in the control database, so it holds ids and never user content. Name an account `accountId`. */
  data: Schema<unknown, Data>;
  /** A cron expression in UTC. One process runs the job at those times, with empty data. */
  cron?: string;
  /**
   * The number of workers in each process, 1 by default. A worker runs a batch of 10 jobs concurrently and
   * waits for the slowest, so a frequent job that calls a vendor needs several.
   */
  workerCount?: number;
  /** Overrides the default retry, expiry and deduplication policy. */
  queueOptions?: Omit<Queue, 'name' | 'partition'>;
}

export function defineJob<Data extends object>(definition: JobDefinition<Data>): JobDefinition<Data> {
  return definition;
}
