import { Mutex, Semaphore, withTimeout } from 'async-mutex';

export class AcquireTimeoutError extends Error {
  override name = 'AcquireTimeoutError';
}

export interface KeyedPoolOptions<Connection> {
  openConnection: (key: string) => Promise<Connection>;
  /** Must not reject. */
  closeConnection: (connection: Connection) => Promise<void>;
  maxConnections: number;
  acquireTimeoutMs: number;
  idleTimeoutMs: number;
}

export interface KeyedPool<Connection> {
  withConnection: <Result>(key: string, work: (connection: Connection) => Promise<Result>) => Promise<Result>;
  /** Waits for running work and closes every connection. */
  close: () => Promise<void>;
}

/**
 * Keeps at most one connection per key and `maxConnections` in total. Callers with the same key run one at a
 * time, in order. A connection holds its slot until it has closed, and only idle connections are evicted.
 */
export function createKeyedPool<Connection>(options: KeyedPoolOptions<Connection>): KeyedPool<Connection> {
  const { openConnection, closeConnection, maxConnections, acquireTimeoutMs, idleTimeoutMs } = options;
  const timeoutError = new AcquireTimeoutError(`No connection was available within ${acquireTimeoutMs} ms`);
  const slots = new Semaphore(maxConnections);
  const queues = new Map<string, { mutex: Mutex; callerCount: number }>();
  // Insertion order makes the first entry the least recently used.
  const idleEntries = new Map<string, { connection: Connection; timer: NodeJS.Timeout }>();
  const pendingEvictions = new Set<Promise<void>>();
  let slotWaiterCount = 0;

  function takeIdleConnection(key: string): Connection | undefined {
    const entry = idleEntries.get(key);
    idleEntries.delete(key);
    clearTimeout(entry?.timer);
    return entry?.connection;
  }

  function evictConnection(key: string): void {
    const connection = takeIdleConnection(key);
    if (connection !== undefined) {
      const eviction = closeConnection(connection).finally(() => {
        pendingEvictions.delete(eviction);
        slots.release();
      });
      pendingEvictions.add(eviction);
    }
  }

  function evictForWaiters(): void {
    for (const key of idleEntries.keys()) {
      if (!slots.isLocked() || pendingEvictions.size >= slotWaiterCount) {
        return;
      }
      evictConnection(key);
    }
  }

  async function acquireSlot(deadlineMs: number): Promise<void> {
    slotWaiterCount += 1;
    evictForWaiters();
    try {
      await withTimeout(slots, Math.max(deadlineMs - performance.now(), 0), timeoutError).acquire();
    } finally {
      slotWaiterCount -= 1;
    }
  }

  async function acquireConnection(key: string, deadlineMs: number): Promise<Connection> {
    const idleConnection = takeIdleConnection(key);
    if (idleConnection !== undefined) {
      return idleConnection;
    }
    await acquireSlot(deadlineMs);
    try {
      return await openConnection(key);
    } catch (error) {
      slots.release();
      throw error;
    }
  }

  function releaseConnection(key: string, connection: Connection): void {
    idleEntries.set(key, { connection, timer: setTimeout(evictConnection, idleTimeoutMs, key) });
    evictForWaiters();
  }

  return {
    async withConnection(key, work) {
      const deadlineMs = performance.now() + acquireTimeoutMs;
      const queue = queues.get(key) ?? { mutex: new Mutex(), callerCount: 0 };
      queues.set(key, queue);
      queue.callerCount += 1;
      try {
        return await withTimeout(queue.mutex, acquireTimeoutMs, timeoutError).runExclusive(async () => {
          const connection = await acquireConnection(key, deadlineMs);
          try {
            return await work(connection);
          } finally {
            releaseConnection(key, connection);
          }
        });
      } finally {
        queue.callerCount -= 1;
        if (queue.callerCount === 0) {
          queues.delete(key);
        }
      }
    },
    async close() {
      await Promise.all(Array.from(queues.values(), ({ mutex }) => mutex.waitForUnlock()));
      Array.from(idleEntries.keys()).forEach(evictConnection);
      await Promise.all(pendingEvictions);
    },
  };
}
