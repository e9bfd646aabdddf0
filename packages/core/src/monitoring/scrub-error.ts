// V8 and Hermes write `    at name (file:1:2)`. Firefox and Safari write `name@file:1:2`.
const STACK_FRAME_PATTERN = /^( {4}at |[^@]*@https?:).*:\d+:\d+\)?$/;
const ERROR_CODE_PATTERN = /^\w{1,60}$/;
const REMOVED_MESSAGE = 'Message removed';

/**
 * Returns a copy with only the name, code and stack frames. Messages and other properties can hold user
 * content: arktype, SQLite, PostgreSQL and JSON.parse all quote the value that they refused.
 */
export function scrubError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(REMOVED_MESSAGE);
  }
  const code = 'code' in error && typeof error.code === 'string' ? error.code : '';
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.filter((line) => STACK_FRAME_PATTERN.test(line));

  const scrubbedError = new Error(ERROR_CODE_PATTERN.test(code) ? code : REMOVED_MESSAGE);
  scrubbedError.name = error.name;
  scrubbedError.stack = [String(scrubbedError), ...frames].join('\n');
  return scrubbedError;
}
