import { CALENDAR_REJECTION_CODE } from '@planner/core/api/calendar-endpoints';
import { HttpError } from '../http/http-error.ts';

/** Returns the response after which the app shows `userMessage` and does not retry. */
export function createRejection(userMessage: string): HttpError {
  return new HttpError(422, CALENDAR_REJECTION_CODE, userMessage);
}
