import { SECOND_MS } from '@planner/core/time/durations';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/http-error.ts';

const MAX_PENDING_BYTES = 2 * 1024 * 1024;
/** A push up to this size is neither counted nor refused, so imports do not delay everyday edits. */
const MAX_EXEMPT_BYTES = 64 * 1024;
/** The size assumed for a body that declares none. */
const CHUNKED_BODY_BYTES = 128 * 1024;
const RETRY_AFTER_MS = SECOND_MS;

function getCountedBytes({ headers }: FastifyRequest): number {
  const byteCount = Number(headers['content-length'] ?? CHUNKED_BODY_BYTES);
  return byteCount > MAX_EXEMPT_BYTES ? byteCount : 0;
}

/**
 * Bounds the memory and event loop time that large pushes take in one process. Only received bodies count, so
 * a slow upload blocks nobody.
 */
export function createPushLimiter() {
  let pendingBytes = 0;

  function assertCapacity(request: FastifyRequest): void {
    if (pendingBytes >= MAX_PENDING_BYTES && getCountedBytes(request) > 0) {
      throw new HttpError(503, 'unavailable', `Pending pushes exceed ${MAX_PENDING_BYTES} bytes`, {
        retryAfterMs: RETRY_AFTER_MS,
      });
    }
  }

  async function runPush<Result>(request: FastifyRequest, work: () => Promise<Result>): Promise<Result> {
    assertCapacity(request);
    const byteCount = getCountedBytes(request);
    pendingBytes += byteCount;
    try {
      return await work();
    } finally {
      pendingBytes -= byteCount;
    }
  }

  return { assertCapacity, runPush };
}
