import type { Schema } from '@planner/core/api/endpoint';
import { TraversalError } from 'arktype';
import { HttpError } from './http-error.ts';

const FIELD_NAME_PATTERN = /^\w{1,40}$/;

/** Validates request data. The 400 response names the field but not its value, which arktype would quote. */
export function parseInput<Input>(schema: Schema<unknown, Input>, data: unknown): Input {
  try {
    return schema.assert(data);
  } catch (error) {
    if (!(error instanceof TraversalError)) {
      throw error;
    }
    const key = String(error.arkErrors.issues[0]?.path[0] ?? '');
    const fieldName = FIELD_NAME_PATTERN.test(key) ? key : 'The input';
    throw new HttpError(400, 'invalidInput', `${fieldName} is missing or invalid`);
  }
}
