import { SECOND_MS } from '@planner/core/time/durations';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { AccountNotFoundError, isDatabaseUnavailable } from '../database/database-errors.ts';
import { getErrorCode } from '../error-code.ts';
import type { ServerContext } from '../server-context.ts';
import { HttpError, sendHttpError } from './http-error.ts';

const UNAVAILABLE_RETRY_AFTER_MS = 2 * SECOND_MS;

/** Returns the response for an expected error, or null for a fault of the server. */
function toHttpError(error: FastifyError, request: FastifyRequest): HttpError | null {
  const { statusCode = 500 } = error;
  const code = getErrorCode(error);
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof AccountNotFoundError) {
    return new HttpError(401, 'unauthorized', 'The account no longer exists');
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'unavailable', 'A service that the request needs is busy or unreachable', {
      retryAfterMs: UNAVAILABLE_RETRY_AFTER_MS,
    });
  }
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit } = request.routeOptions;
    return new HttpError(413, 'bodyTooLarge', `The request body must be at most ${bodyLimit} bytes`);
  }
  if (code?.startsWith('FST_') && statusCode < 500) {
    return new HttpError(statusCode, 'invalidRequest', `The request is malformed (${code})`);
  }
  if (code === 'ECONNRESET' && request.raw.readableAborted) {
    return new HttpError(400, 'invalidRequest', 'The request body is incomplete');
  }
  return null;
}

/** Gives every error response the body `{ code, message }`. */
export function registerErrorHandlers(app: FastifyInstance, { reportError }: ServerContext): void {
  app.setNotFoundHandler((_request, reply) => {
    sendHttpError(reply, new HttpError(404, 'notFound', 'No route matches the method and path'));
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const httpError = toHttpError(error, request);
    if (httpError === null) {
      reportError(error, `${request.method} ${request.routeOptions.url}`);
    } else if (httpError.statusCode >= 500) {
      request.log.warn({ err: error }, httpError.code);
    }
    sendHttpError(reply, httpError ?? new HttpError(500, 'internal', 'Internal server error'));
  });
}
