import type { ImportPreview } from '@planner/core/import/preview-import';
import { formatCount } from '@planner/core/text/format-count';

/** Returns "2 notes and 1 task" without the kinds that have no items, or '' when neither has any. */
export function describeItemCounts(noteCount: number, taskCount: number): string {
  return [noteCount > 0 && formatCount(noteCount, 'note'), taskCount > 0 && formatCount(taskCount, 'task')]
    .filter(Boolean)
    .join(' and ');
}

/** Returns "3 duplicates · 1 left out · 1 problem" without the counts that are zero. */
export function describeOmissionCounts(duplicateCount: number, { skipped, errors }: ImportPreview): string {
  return [
    duplicateCount > 0 && formatCount(duplicateCount, 'duplicate'),
    skipped.length > 0 && `${skipped.length.toLocaleString()} left out`,
    errors.length > 0 && formatCount(errors.length, 'problem'),
  ]
    .filter(Boolean)
    .join(' · ');
}
