import type { TaskDetail } from '@planner/core/tasks/get-task-detail';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ComponentRef } from 'react';
import { Platform, StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { SectionHeader } from '../../../ui/section-header';
import { TextInput } from '../../../ui/text-input';
import { spacing } from '../../../ui/theme';
import { useDraft } from '../../drafts/use-draft';
import { ReorderableCard } from '../gestures/reorderable-card';
import { StepRow } from './step-row';
import { useAddStepMutation, useMoveStepMutation } from './task-detail-api';

function NewStepInput({ taskId }: { taskId: string }) {
  const draft = useDraft(`step:${taskId}`);
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  const [addStep] = useAddStepMutation();

  async function saveStep(title: string): Promise<boolean> {
    const { error } = await addStep({ taskId, title });
    return error === undefined;
  }

  function submitStep(): void {
    void draft.submitText(saveStep);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.newStep}>
      <IconButton icon={Plus} label="Add step" onPress={submitStep} />
      <TextInput
        {...(Platform.OS === 'web' ? { blurOnSubmit: false } : { submitBehavior: 'submit' })}
        ref={inputRef}
        label="New step"
        placeholder="Add a step…"
        value={draft.text}
        enterKeyHint="next"
        style={styles.input}
        onChangeText={draft.setText}
        onSubmitEditing={submitStep}
      />
    </View>
  );
}

export function StepsSection({ task }: { task: TaskDetail }) {
  const [moveStep] = useMoveStepMutation();
  const rows = task.steps.map((step, index) => ({
    id: step.id,
    label: step.title,
    content: <StepRow step={step} index={index} />,
  }));
  return (
    <>
      <SectionHeader title="Steps" />
      <View style={styles.cards}>
        {rows.length > 0 && (
          <ReorderableCard rows={rows} onMove={(move) => moveStep({ ...move, taskId: task.id })} />
        )}
        <Card>
          <NewStepInput taskId={task.id} />
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.small },
  newStep: { flexDirection: 'row', paddingLeft: spacing.tiny, paddingRight: spacing.large },
  input: { flex: 1, paddingHorizontal: 0 },
});
