import { getErrorCode, hasErrorCode } from '../error-code.ts';
import { AcquireTimeoutError } from './keyed-pool.ts';

export const UNIQUE_VIOLATION = '23505';
export const UNDEFINED_TABLE = '42P01';
export const DUPLICATE_DATABASE = '42P04';

// SQLSTATE class 08 is a connection failure, 53300 is too_many_connections, 57P0x is a shutdown or start-up.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08...|53300|57P0[123])$/;
// pg gives these errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export class AccountNotFoundError extends Error {
  override name = 'AccountNotFoundError';
}

/** Returns true when the database was busy or unreachable, so that the same request can succeed later. */
export function isDatabaseUnavailable(error: Error): boolean {
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(getErrorCode(error) ?? '') ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message) ||
    hasErrorCode(error, 'ECONNREFUSED') ||
    ('syscall' in error && hasErrorCode(error, 'ECONNRESET', 'EPIPE')) ||
    error instanceof AcquireTimeoutError
  );
}
