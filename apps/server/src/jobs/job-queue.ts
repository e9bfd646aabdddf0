import type { Clock } from '@planner/core/time/clock';
import { SECOND_MS } from '@planner/core/time/durations';
import { randomUUID } from 'node:crypto';
import { fromKysely, PgBoss, type Job, type Clock as JobClock, type JobResult } from 'pg-boss';
import type { ControlDatabase } from '../database/control-tables.ts';
import { AccountNotFoundError } from '../database/database-errors.ts';
import type { ReportError } from '../logging/report-error.ts';
import type { JobDefinition } from './define-job.ts';

const MAX_CONNECTIONS = 3;
const STOP_TIMEOUT_MS = 15 * SECOND_MS;
const WORK_OPTIONS = { batchSize: 10, burstWhenBatchFull: true, perJobResults: true } as const;
// pg-boss takes these durations in seconds.
const DEFAULT_QUEUE_OPTIONS = {
  policy: 'short',
  retryLimit: 10,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 3600,
  deleteAfterSeconds: 3600,
  // Without heartbeats, the jobs of a killed process stay claimed for 15 minutes.
  heartbeatSeconds: 60,
};

export interface EnqueueOptions {
  /** While a job with this key waits for its first run, another with the same key is dropped. */
  key?: string;
  delayMs?: number;
  /** Enqueues the job only if this transaction commits. */
  transaction?: ControlDatabase;
}

export interface JobQueue {
  /** Call before `start`. A job runs at least once: it is retried with backoff when `handler` throws. */
  register: <Data extends object>(job: JobDefinition<Data>, handler: (data: Data) => Promise<void>) => void;
  enqueue: <Data extends object>(
    job: JobDefinition<Data>,
    data: NoInfer<Data>,
    options?: EnqueueOptions,
  ) => Promise<void>;
  /** Enqueues one job per item in one statement, each with its `accountId` as the key. */
  enqueueForAccounts: <Data extends { accountId: string }>(
    job: JobDefinition<Data>,
    items: NoInfer<Data>[],
  ) => Promise<void>;
  /** Deletes every job, in any state, whose data has this `accountId`. */
  deleteAccountJobs: (accountId: string) => Promise<void>;
  /** Runs the jobs that are due, and those they enqueue, without waiting for the next poll. */
  drain: () => Promise<void>;
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

interface JobQueueOptions {
  connectionString: string;
  clock: Clock;
  jobClock: JobClock | undefined;
  reportError: ReportError;
}

interface Worker {
  definition: JobDefinition;
  handler: (data: unknown) => Promise<void>;
}

export function createJobQueue({
  connectionString,
  clock,
  jobClock,
  reportError,
}: JobQueueOptions): JobQueue {
  const workers: Worker[] = [];
  const boss = new PgBoss({ connectionString, max: MAX_CONNECTIONS, ...(jobClock && { clock: jobClock }) });
  boss.on('error', (error) => reportError(error, 'job queue'));

  async function runJob({ definition, handler }: Worker, { id, data }: Job<unknown>): Promise<JobResult> {
    try {
      await handler(data);
    } catch (error) {
      // The job of a deleted account has nothing left to do.
      if (!(error instanceof AccountNotFoundError)) {
        reportError(error, `job ${definition.name}`);
        // Not rethrown: pg-boss would store the error, whose message can quote user content.
        return { id, status: 'failed' };
      }
    }
    return { id, status: 'completed' };
  }

  async function createQueue({ name, cron, queueOptions }: JobDefinition): Promise<void> {
    const { policy, ...options } = { ...DEFAULT_QUEUE_OPTIONS, ...queueOptions };
    await boss.createQueue(name, { policy, ...options });
    // createQueue leaves the options of an existing queue unchanged.
    await boss.updateQueue(name, options);
    if (cron !== undefined) {
      await boss.schedule(name, cron, {});
    }
  }

  return {
    register(definition, handler) {
      workers.push({ definition, handler: (data) => handler(definition.data.assert(data)) });
    },
    async enqueue({ name }, data, { key = randomUUID(), delayMs, transaction } = {}) {
      await boss.send(name, data, {
        singletonKey: key,
        ...(delayMs !== undefined && { startAfter: new Date(clock.getNow().getTime() + delayMs) }),
        ...(transaction && { db: fromKysely(transaction) }),
      });
    },
    async enqueueForAccounts({ name }, items) {
      await boss.insert(
        name,
        items.map((data) => ({ data, singletonKey: data.accountId })),
      );
    },
    async deleteAccountJobs(accountId) {
      for (const { definition } of workers) {
        const jobIds = (await boss.findJobs(definition.name, { data: { accountId } })).map((job) => job.id);
        if (jobIds.length > 0) {
          await boss.deleteJob(definition.name, jobIds);
        }
      }
    },
    async drain() {
      await boss.drain();
    },
    async start() {
      await boss.start();
      // Every queue exists before the first handler runs, since a handler can enqueue to any of them.
      for (const { definition } of workers) {
        await createQueue(definition);
      }
      for (const worker of workers) {
        const { name, workerCount = 1 } = worker.definition;
        await boss.work(name, { ...WORK_OPTIONS, localConcurrency: workerCount }, (jobs) =>
          Promise.all(jobs.map((job) => runJob(worker, job))),
        );
      }
    },
    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
