import { type } from 'arktype';

/** The body of every response with a status of 400 or above. */
export const errorBodySchema = type({ code: 'string', message: 'string' });

/** The server answered with an error status. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly retryAfterMs: number | null;

  constructor(status: number, code: string, message: string, retryAfterMs: number | null = null) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** No complete response arrived. The server may or may not have applied the request. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}
