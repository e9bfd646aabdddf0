import { getFirstOccurrence } from '../../tasks/recurrence/get-first-occurrence.ts';
import { parseRepeatRule } from '../../tasks/recurrence/parse-repeat-rule.ts';
import { taskFieldsSchema } from '../../tasks/task.ts';
import { toLocalDateTime } from '../../time/time-zone.ts';
import type { CollectorOptions } from '../create-import-collector.ts';
import { keepUnparsedValue, type TaskDraft } from '../task-draft.ts';

const repeatRuleSchema = taskFieldsSchema.get('repeatRule');

/** Sets the repeat of `draft` from RRULE `text`. A draft without a dueDate gets the next occurrence. */
export function applyRepeatRule(draft: TaskDraft, text: string, { now, timeZone }: CollectorOptions): void {
  if (text === '') {
    return;
  }
  // A DTSTART line can precede the rule. The draft's dueDate takes its role.
  const repeatRule = text.toUpperCase().replace(/^(DTSTART\S*\s*)?RRULE:|;$/g, '');
  if (repeatRuleSchema.allows(repeatRule) && parseRepeatRule(repeatRule) !== null) {
    draft.dueDate ??= getFirstOccurrence({ repeatRule, startDate: toLocalDateTime(now, timeZone).date });
    draft.repeatRule = draft.dueDate === null ? null : repeatRule;
  }
  if (draft.repeatRule === null) {
    keepUnparsedValue(draft, 'repeat', text);
  }
}
