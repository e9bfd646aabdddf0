import { type } from 'arktype';
import { NetworkError } from './api-errors.ts';
import { createApiClient } from './create-api-client.ts';

const endpoint = {
  method: 'GET',
  path: '/api/items',
  input: type({ query: 'string' }),
  output: type({ itemCount: 'number' }),
};

function createClient(fetch, onUnauthorized?) {
  return createApiClient({ baseUrl: 'https://planner.example', token: 'secret', fetch, onUnauthorized });
}

test('a GET request encodes its input in the query string', async () => {
  const fetch = vi.fn(async () => Response.json({ itemCount: 1 }));

  await createClient(fetch).call(endpoint, { query: 'a&b=c' });

  expect(fetch.mock.calls[0][0]).toBe('https://planner.example/api/items?query=a%26b%3Dc');
});

test('a response that does not match the output schema is refused', async () => {
  const client = createClient(async () => Response.json({ itemCount: 'one' }));

  await expect(client.call(endpoint, { query: '' })).rejects.toThrow('itemCount');
});

test('an error page that is not JSON becomes an ApiError with Retry-After', async () => {
  const client = createClient(
    async () => new Response('<html>', { status: 503, headers: { 'retry-after': '2' } }),
  );

  await expect(client.call(endpoint, { query: '' })).rejects.toMatchObject({
    status: 503,
    retryAfterMs: 2000,
  });
});

test('status 401 calls onUnauthorized', async () => {
  const onUnauthorized = vi.fn();
  const body = { code: 'unauthorized', message: 'The session is unknown' };
  const client = createClient(async () => Response.json(body, { status: 401 }), onUnauthorized);

  await expect(client.call(endpoint, { query: '' })).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test("a proxy's 401 does not call onUnauthorized", async () => {
  const onUnauthorized = vi.fn();
  const client = createClient(async () => new Response('<html>', { status: 401 }), onUnauthorized);

  await expect(client.call(endpoint, { query: '' })).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("a captive portal's page throws NetworkError", async () => {
  const client = createClient(async () => new Response('<html>'));

  await expect(client.call(endpoint, { query: '' })).rejects.toThrow(NetworkError);
});

test('a request that exceeds timeoutMs throws NetworkError', async () => {
  const client = createClient(
    (_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
  );

  await expect(client.call(endpoint, { query: '' }, { timeoutMs: 1 })).rejects.toThrow(NetworkError);
});
