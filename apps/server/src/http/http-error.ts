import { SECOND_MS } from '@planner/core/time/durations';
import type { FastifyReply } from 'fastify';

/** An expected refusal. The client receives `code` and `message`, so neither contains user content. */
export class HttpError extends Error {
  override name = 'HttpError';
  readonly statusCode: number;
  readonly code: string;
  readonly retryAfterMs: number | undefined;

  constructor(statusCode: number, code: string, message: string, options: { retryAfterMs?: number } = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function sendHttpError(reply: FastifyReply, error: HttpError): void {
  if (error.retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(error.retryAfterMs / SECOND_MS));
  }
  reply.code(error.statusCode).send({ code: error.code, message: error.message });
}
