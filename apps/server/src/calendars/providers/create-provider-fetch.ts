import { SECOND_MS } from '@planner/core/time/durations';
import { type } from 'arktype';
import { ReauthRequiredError } from '../../oauth/reauth-required-error.ts';
import { ProviderError, type ProviderFailure } from '../provider-error.ts';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

const FAILURES_BY_STATUS: Record<number, ProviderFailure> = {
  403: 'forbidden',
  404: 'notFound',
  408: 'unavailable',
  409: 'conflict',
  410: 'notFound',
  412: 'conflict',
  423: 'unavailable',
  429: 'unavailable',
};

// Google sends these with status 403.
const RATE_LIMIT_REASONS = [
  'rateLimitExceeded',
  'userRateLimitExceeded',
  'quotaExceeded',
  'dailyLimitExceeded',
];
const MISSING_SCOPE_REASON = 'insufficientPermissions';

/** Google's error code is `errors[0].reason`; Graph's is `code`. */
const parseErrorBody = type('string.json.parse').to({
  error: { code: 'string | number', 'errors?': type({ reason: 'string' }).array() },
});

function parseRetryAfterMs(header: string | null): number | null {
  if (header === null) {
    return null;
  }
  const delayMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : null;
}

function createResponseError({ status, headers }: Response, text: string): Error {
  const body = parseErrorBody(text);
  const reason = String(
    body instanceof type.errors ? status : (body.error.errors?.[0]?.reason ?? body.error.code),
  );
  if (status === 401 || reason === MISSING_SCOPE_REASON) {
    return new ReauthRequiredError(`The provider refused the credentials with status ${status}`);
  }
  const isTransient = status >= 500 || RATE_LIMIT_REASONS.includes(reason);
  const failure = isTransient ? 'unavailable' : (FAILURES_BY_STATUS[status] ?? 'invalid');
  return new ProviderError(failure, reason, parseRetryAfterMs(headers.get('retry-after')));
}

function rethrowNetworkError(error: unknown): never {
  throw error instanceof ReauthRequiredError
    ? error
    : new ProviderError('unavailable', error instanceof Error ? error.name : null);
}

/** Adds a timeout to `baseFetch` and turns each failure into ProviderError or ReauthRequiredError. */
export function createProviderFetch(baseFetch: typeof fetch): typeof fetch {
  return async (url, init) => {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await baseFetch(url, { ...init, signal }).catch(rethrowNetworkError);
    // Reading a clone here classifies a connection that breaks during the body.
    const text = await response.clone().text().catch(rethrowNetworkError);
    if (response.status >= 400) {
      throw createResponseError(response, text);
    }
    return response;
  };
}
