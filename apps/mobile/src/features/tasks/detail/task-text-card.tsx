import type { TaskDetail } from '@planner/core/tasks/get-task-detail';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { spacing, typography } from '../../../ui/theme';
import { getPriority } from '../priorities';
import { useTaskActions } from '../use-task-actions';
import { GrowingTextInput } from './growing-text-input';
import { useSaveTaskNotesMutation } from './task-detail-api';
import { TitleInput } from './title-input';
import { useAutosavedText } from './use-autosaved-text';

export function TaskTextCard({ task }: { task: TaskDetail }) {
  const { toggleTask } = useTaskActions();
  const [saveNotes] = useSaveTaskNotesMutation();
  const notes = useAutosavedText(task.notes, (edit) => saveNotes({ id: task.id, ...edit }));
  return (
    <Card>
      <View style={styles.titleRow}>
        <Checkbox
          label="Completed"
          isChecked={task.status === 'done'}
          color={getPriority(task.priority).color}
          onPress={() => void toggleTask(task)}
        />
        <TitleInput label="Title" entity="tasks" item={task} style={styles.title} />
      </View>
      <GrowingTextInput
        label="Task notes"
        placeholder="Notes"
        value={notes.text}
        style={styles.notes}
        onChangeText={notes.setText}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.tiny,
    paddingRight: spacing.large,
  },
  title: { flex: 1, fontSize: typography.title.fontSize, fontWeight: '600' },
  notes: { minHeight: 68, paddingHorizontal: spacing.large },
});
