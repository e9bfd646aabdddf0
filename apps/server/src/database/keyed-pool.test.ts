import { setImmediate } from 'node:timers/promises';
import { AcquireTimeoutError, createKeyedPool } from './keyed-pool.ts';

function createPool(options = {}) {
  const state = { openKeys: [], openedCount: 0, peakCount: 0 };
  const pool = createKeyedPool({
    async openConnection(key) {
      if (key === 'unreachable') {
        throw new Error('Connection failed');
      }
      state.openKeys.push(key);
      state.openedCount += 1;
      state.peakCount = Math.max(state.peakCount, state.openKeys.length);
      return key;
    },
    async closeConnection(key) {
      await setImmediate();
      state.openKeys.splice(state.openKeys.indexOf(key), 1);
    },
    maxConnections: 2,
    acquireTimeoutMs: 30_000,
    idleTimeoutMs: 60_000,
    ...options,
  });
  onTestFinished(() => pool.close());
  return {
    pool,
    state,
    runQuery: (key) => pool.withConnection(key, (connection) => setImmediate(connection)),
  };
}

test('callers with one key share one connection', async () => {
  const { runQuery, state } = createPool();

  await Promise.all(['a', 'a', 'a'].map(runQuery));

  expect(state.openedCount).toBe(1);
});

test('callers with one key run one at a time, in order', async () => {
  const { pool } = createPool();
  const events = [];

  await Promise.all(
    [1, 2].map((index) =>
      pool.withConnection('a', async () => {
        events.push(`start ${index}`);
        await setImmediate();
        events.push(`end ${index}`);
      }),
    ),
  );

  expect(events).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
});

test('1,000 callers over 37 keys finish within maxConnections', async () => {
  const { runQuery, state } = createPool({ maxConnections: 5 });
  const keys = Array.from({ length: 1000 }, (_, index) => String(index % 37));

  expect(await Promise.all(keys.map(runQuery))).toEqual(keys);
  expect(state.peakCount).toBe(5);
});

test('the least recently used idle connection is evicted', async () => {
  const { runQuery, state } = createPool();

  for (const key of ['a', 'b', 'a', 'c']) {
    await runQuery(key);
  }

  expect(state.openKeys).toEqual(['a', 'c']);
});

test('a key with a long queue does not starve another key', async () => {
  const { runQuery } = createPool({ maxConnections: 1 });
  const finishedKeys = [];

  await Promise.all(['a', 'a', 'a', 'b'].map(async (key) => finishedKeys.push(await runQuery(key))));

  expect(finishedKeys).toEqual(['a', 'b', 'a', 'a']);
});

test.each(['a', 'b'])('a caller of key %s times out while key a holds the only connection', async (key) => {
  const { pool, runQuery } = createPool({ maxConnections: 1, acquireTimeoutMs: 10 });

  await expect(pool.withConnection('a', () => runQuery(key))).rejects.toThrow(AcquireTimeoutError);
});

test('a caller that timed out holds no slot', async () => {
  const { pool, runQuery } = createPool({
    maxConnections: 1,
    acquireTimeoutMs: 10,
    closeConnection: async () => {},
  });
  await expect(pool.withConnection('a', () => runQuery('b'))).rejects.toThrow(AcquireTimeoutError);

  expect(await runQuery('c')).toBe('c');
});

test('a failed connection attempt holds no slot', async () => {
  const { runQuery } = createPool({ maxConnections: 1 });
  await expect(runQuery('unreachable')).rejects.toThrow('Connection failed');

  expect(await runQuery('a')).toBe('a');
});

test('a connection closes after idleTimeoutMs', async () => {
  const { runQuery, state } = createPool({ idleTimeoutMs: 1 });

  await runQuery('a');

  await expect.poll(() => state.openKeys).toEqual([]);
});

test('close also closes a connection that is in use', async () => {
  const { pool, runQuery, state } = createPool();

  await Promise.all([runQuery('a'), pool.close()]);

  expect(state).toMatchObject({ openedCount: 1, openKeys: [] });
});
