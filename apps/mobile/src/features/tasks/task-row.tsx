import type { TaskSummary } from '@planner/core/tasks/select-task-summaries';
import type { LocalDate } from '@planner/core/time/local-date';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../ui/checkbox';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useFormatters } from '../time/time-hooks';
import { useTaskActions } from './use-task-actions';

interface TaskRowProps {
  task: TaskSummary;
  isOverdue: boolean;
  /** The date that the surrounding section names. The row omits a due date equal to it. */
  sectionDate: LocalDate | null;
}

export const TaskRow = memo(function TaskRow({ task, isOverdue, sectionDate }: TaskRowProps) {
  const { formatRelativeDate, formatTime } = useFormatters();
  const { toggleTask } = useTaskActions();
  const isDone = task.status === 'done';
  const dueLabel = [
    task.dueDate !== null && task.dueDate !== sectionDate && formatRelativeDate(task.dueDate),
    task.dueTime !== null && formatTime(task.dueTime),
  ]
    .filter(Boolean)
    .join(' ');
  const details = [task.listName, task.stepCount > 0 && `${task.doneStepCount} of ${task.stepCount} steps`]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.row}>
      <Checkbox
        label={task.title}
        isChecked={isDone}
        color={isOverdue ? 'danger' : 'outline'}
        onPress={() => void toggleTask(task)}
      />
      <View style={styles.content}>
        <Text color={isDone ? 'secondaryText' : 'text'} style={isDone && styles.doneTitle}>
          {task.title}
        </Text>
        {(dueLabel !== '' || details !== '') && (
          <Text variant="caption" color="secondaryText">
            <Text variant="caption" color={isOverdue ? 'danger' : 'secondaryText'}>
              {dueLabel}
            </Text>
            {dueLabel !== '' && details !== '' && ' · '}
            {details}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.tiny },
  content: { flex: 1, paddingVertical: spacing.medium, paddingRight: spacing.large },
  doneTitle: { textDecorationLine: 'line-through' },
});
