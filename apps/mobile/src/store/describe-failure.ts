import { ApiError, NetworkError } from '@planner/core/api/api-errors';
import { UserError } from '@planner/core/user-error';
import type { Services } from '../platform/services';

/** A failed operation in serializable form. */
export interface Failure {
  /** The error's class name, or the server's error code. */
  code: string;
  /** Written for the user. */
  message: string;
}

/** Reports `error` unless it is part of normal use: a refusal, no connection or an expired session. */
export function reportUnexpectedError({ reportError }: Services, error: unknown): void {
  const isRefusedRequest = error instanceof ApiError && error.status > 400 && error.status < 500;
  if (!(error instanceof UserError || error instanceof NetworkError || isRefusedRequest)) {
    reportError(error);
  }
}

/** Returns what to tell the user about `error`, and reports it when it is unexpected. */
export function describeFailure(services: Services, error: unknown): Failure {
  reportUnexpectedError(services, error);
  if (error instanceof UserError) {
    return { code: error.name, message: error.message };
  }
  if (error instanceof NetworkError) {
    return { code: error.name, message: 'Can’t reach the server. Check your connection and try again.' };
  }
  return {
    code: error instanceof ApiError ? error.code : 'Error',
    message: 'Something went wrong. Please try again.',
  };
}
