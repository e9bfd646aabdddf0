import { type, type ArkErrors } from 'arktype';
import { UserError } from '../../user-error.ts';

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UserError('This file isn’t valid JSON. It may be damaged or incomplete.', { cause });
  }
}

/** Returns the output of a schema, or throws a UserError that names the first invalid field. */
export function requireValid<Value>(output: Value | ArkErrors): Value {
  if (output instanceof type.errors) {
    throw new UserError(
      `This file has a missing or invalid value for “${output.issues[0]?.path.join('.')}”.`,
    );
  }
  return output;
}
