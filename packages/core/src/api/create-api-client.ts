import { type } from 'arktype';
import { SECOND_MS } from '../time/durations.ts';
import { ApiError, errorBodySchema, NetworkError } from './api-errors.ts';
import { hasRequestBody, type Endpoint, type Schema } from './endpoint.ts';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;
const PROXY_ERROR_CODE = 'unknown';

export interface ApiClient {
  /** Returns the validated output. Throws ApiError or NetworkError. */
  call: <Input extends Schema, Output extends Schema>(
    endpoint: Endpoint<Input, Output>,
    input: Input['inferIn'],
    options?: { timeoutMs?: number },
  ) => Promise<Output['infer']>;
}

export interface ApiClientOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** The bearer token. Null before sign-in, and on the web, where the session is an HttpOnly cookie. */
  token: string | null;
  /** Called when the server answers 401. */
  onUnauthorized?: () => void;
}

const parseErrorBody = type('string.json.parse').to(errorBodySchema);

function createApiError(response: Response, text: string): ApiError {
  const retryAfterSeconds = Number(response.headers.get('retry-after'));
  const retryAfterMs = retryAfterSeconds > 0 ? retryAfterSeconds * SECOND_MS : null;
  const body = parseErrorBody(text);
  // A proxy's error page is not JSON.
  return body instanceof type.errors
    ? new ApiError(
        response.status,
        PROXY_ERROR_CODE,
        `Request failed with status ${response.status}`,
        retryAfterMs,
      )
    : new ApiError(response.status, body.code, body.message, retryAfterMs);
}

function parseResponseBody({ method, path }: Endpoint, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // A captive portal answered, or the body was cut off. The SyntaxError is dropped because it quotes `text`.
    throw new NetworkError(`${method} ${path} received a response that is not JSON`);
  }
}

function formatQuery(input: unknown): string {
  const entries = Object.entries(input ?? {}).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(entries.map(([name, value]): [string, string] => [name, String(value)]));
  return entries.length === 0 ? '' : `?${query.toString()}`;
}

export function createApiClient({ baseUrl, fetch, token, onUnauthorized }: ApiClientOptions): ApiClient {
  async function sendRequest(endpoint: Endpoint, input: unknown, timeoutMs: number) {
    const hasBody = hasRequestBody(endpoint);
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await fetch(baseUrl + endpoint.path + (hasBody ? '' : formatQuery(input)), {
        method: endpoint.method,
        headers: {
          ...(hasBody && { 'content-type': 'application/json' }),
          ...(token !== null && { authorization: `Bearer ${token}` }),
        },
        body: hasBody ? JSON.stringify(input) : undefined,
        credentials: 'include',
        signal: abortController.signal,
      });
      return { response, text: await response.text() };
    } catch (cause) {
      throw new NetworkError(`${endpoint.method} ${endpoint.path} received no response`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async call(endpoint, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const { response, text } = await sendRequest(endpoint, input, timeoutMs);
      if (response.ok) {
        return endpoint.output.assert(parseResponseBody(endpoint, text));
      }
      const error = createApiError(response, text);
      // A proxy's own 401 says nothing about the session.
      if (error.status === 401 && error.code !== PROXY_ERROR_CODE) {
        onUnauthorized?.();
      }
      throw error;
    },
  };
}
