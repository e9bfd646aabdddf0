import { UserError } from '../../user-error.ts';
import { getFirstOccurrence, type Series } from './get-first-occurrence.ts';
import { parseRepeatRule } from './parse-repeat-rule.ts';

export const UNSATISFIABLE_RULE_MESSAGE = 'No date matches this repeat. Change its days or its end date.';

/** Throws a UserError when `repeatRule` is malformed or has no occurrence on or after `startDate`. */
export function validateRepeatRule(series: Series): void {
  if (parseRepeatRule(series.repeatRule) === null) {
    throw new UserError('This repeat isn’t supported. Choose a daily, weekly, monthly or yearly one.');
  }
  if (getFirstOccurrence(series) === null) {
    throw new UserError(UNSATISFIABLE_RULE_MESSAGE);
  }
}
