import { describeRepeatRule } from '@planner/core/tasks/recurrence/describe-repeat-rule';
import type { TaskSummary } from '@planner/core/tasks/select-task-summaries';
import { formatCount } from '@planner/core/text/format-count';
import type { LocalDate } from '@planner/core/time/local-date';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useFormatters, useRegion } from '../time/time-hooks';
import { describePriority } from './priorities';

export interface TaskRowTextProps {
  task: TaskSummary;
  isOverdue: boolean;
  /** The date that the surrounding section names. The row omits a due date equal to it. */
  sectionDate: LocalDate | null;
  isListNameHidden?: boolean;
}

export function TaskRowText({ task, isOverdue, sectionDate, isListNameHidden }: TaskRowTextProps) {
  const { formatRelativeDate, formatTime } = useFormatters();
  const { locale } = useRegion();
  const isDone = task.status === 'done';
  const dueParts = [
    task.dueDate !== null && task.dueDate !== sectionDate && formatRelativeDate(task.dueDate),
    task.dueTime !== null && formatTime(task.dueTime),
  ];
  const detailParts = [
    task.priority > 0 && describePriority(task.priority),
    !isListNameHidden && task.listName,
    task.stepCount > 0 && `${task.doneStepCount} of ${formatCount(task.stepCount, 'step')}`,
    task.repeatRule !== null && describeRepeatRule(task.repeatRule, locale),
    task.sourceNoteTitle && `From “${task.sourceNoteTitle}”`,
  ];
  const dueLabel = dueParts.filter(Boolean).join(' ');
  const details = detailParts.filter(Boolean).join(' · ');

  return (
    <View style={styles.content}>
      <Text color={isDone ? 'secondaryText' : 'text'} numberOfLines={3} style={isDone && styles.doneTitle}>
        {task.title}
      </Text>
      {(dueLabel !== '' || details !== '') && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          <Text variant="caption" color={isOverdue ? 'danger' : 'secondaryText'}>
            {dueLabel}
          </Text>
          {dueLabel !== '' && details !== '' && ' · '}
          {details}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: spacing.medium, paddingRight: spacing.large },
  doneTitle: { textDecorationLine: 'line-through' },
});
