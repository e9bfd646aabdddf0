import { createCachingConnection, MAX_CACHED_STATEMENTS } from './create-caching-connection.ts';

function createRecordingConnection() {
  const calls = [];
  async function prepareStatement(sql) {
    calls.push(`prepare ${sql}`);
    return {
      execute: () =>
        sql === 'failing' ? Promise.reject(new Error('Failed')) : Promise.resolve({ rows: [] }),
      finalize: async () => calls.push(`finalize ${sql}`),
    };
  }
  return {
    calls,
    connection: createCachingConnection({
      prepare: prepareStatement,
      close: async () => calls.push('close'),
    }),
  };
}

test('a repeated statement is prepared once', async () => {
  const { calls, connection } = createRecordingConnection();

  await connection.execute('first', [1]);
  await connection.execute('first', [2]);

  expect(calls).toEqual(['prepare first']);
});

test('a full cache finalizes the least recently used statement', async () => {
  const { calls, connection } = createRecordingConnection();
  for (let index = 0; index < MAX_CACHED_STATEMENTS; index++) {
    await connection.execute(`query ${index}`, []);
  }
  await connection.execute('query 0', []);

  await connection.execute('last', []);

  expect(calls.slice(MAX_CACHED_STATEMENTS)).toEqual(['prepare last', 'finalize query 1']);
});

test('a statement with a long parameter is finalized', async () => {
  const { calls, connection } = createRecordingConnection();

  await connection.execute('first', ['a'.repeat(100_000)]);

  expect(calls).toEqual(['prepare first', 'finalize first']);
});

test('a failed statement is finalized', async () => {
  const { calls, connection } = createRecordingConnection();

  await expect(connection.execute('failing', [])).rejects.toThrow('Failed');

  expect(calls).toEqual(['prepare failing', 'finalize failing']);
});

test('close finalizes the statements first', async () => {
  const { calls, connection } = createRecordingConnection();
  await connection.execute('first', []);

  await connection.close();

  expect(calls).toEqual(['prepare first', 'finalize first', 'close']);
});
