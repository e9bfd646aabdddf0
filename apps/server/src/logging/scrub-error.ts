import { getErrorCode } from '../error-code.ts';

const STACK_FRAME_PATTERN = /^ {4}at /;

/**
 * Returns a copy with only the name, code and stack frames. Messages and other properties can hold user
 * content: arktype, PostgreSQL and JSON.parse all quote the value that they refused.
 */
export function scrubError(error: unknown): Error {
  const scrubbedError = new Error(getErrorCode(error) ?? 'Message removed');
  if (error instanceof Error) {
    const lines = (error.stack ?? '').replace(error.message, '').split('\n');
    const frames = lines.filter((line) => STACK_FRAME_PATTERN.test(line));
    scrubbedError.name = error.name;
    scrubbedError.stack = [String(scrubbedError), ...frames].join('\n');
  }
  return scrubbedError;
}
