export type ProviderFailure = 'conflict' | 'forbidden' | 'invalid' | 'notFound' | 'unavailable';

/** A failed provider request. It holds no URL, credential or event content, so it is safe to log. */
export class ProviderError extends Error {
  override name = 'ProviderError';
  readonly failure: ProviderFailure;
  /** The provider's own error code. */
  readonly reason: string | null;
  readonly retryAfterMs: number | null;

  constructor(failure: ProviderFailure, reason: string | null = null, retryAfterMs: number | null = null) {
    super(`Provider request failed: failure=${failure}, reason=${reason}`);
    this.failure = failure;
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Returns a `catch` handler that turns `failures` into null and rethrows every other error. */
export function ignoreFailures(...failures: ProviderFailure[]): (error: unknown) => null {
  return (error) => {
    if (error instanceof ProviderError && failures.includes(error.failure)) {
      return null;
    }
    throw error;
  };
}
