/**
 * Returns a `fetch` for screen tests. `routes` maps a path to a function from the request's input to the
 * response body; a body with a numeric `status` is an error response. Any other path is unreachable.
 */
export function createStubFetch(routes) {
  return async (url, { body }) => {
    const { pathname, searchParams } = new URL(url);
    if (!(pathname in routes)) {
      throw new TypeError('Network request failed');
    }
    const output = await routes[pathname](
      body === undefined ? Object.fromEntries(searchParams) : JSON.parse(body),
    );
    const status = typeof output.status === 'number' ? output.status : 200;
    return { status, ok: status < 400, headers: new Headers(), text: async () => JSON.stringify(output) };
  };
}
