import type { Step } from '@planner/core/tasks/step';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Checkbox } from '../../../ui/checkbox';
import { IconButton } from '../../../ui/icon-button';
import { createStyles, spacing } from '../../../ui/theme';
import { useToast } from '../../../ui/toast-provider';
import { useUpdateStepMutation } from './task-detail-api';
import { TitleInput } from './title-input';

export function StepRow({ step, index }: { step: Step; index: number }) {
  const styles = useStyles();
  const [updateStep] = useUpdateStepMutation();
  const showToast = useToast();
  const { id, title, done } = step;

  async function deleteStep(): Promise<void> {
    const { error } = await updateStep({ id, deleted: true });
    if (error === undefined) {
      const restoreStep = () => void updateStep({ id, deleted: false });
      showToast({ message: 'Step deleted', actions: [{ label: 'Undo', onPress: restoreStep }] });
    }
  }

  return (
    <View style={styles.row}>
      <Checkbox label={title} isChecked={done} onPress={() => void updateStep({ id, done: !done })} />
      <TitleInput
        label={`Step ${index + 1}`}
        entity="steps"
        item={step}
        style={[styles.title, done && styles.doneTitle]}
      />
      <IconButton icon={X} label={`Delete ${title}`} color="outline" onPress={() => void deleteStep()} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.tiny },
  title: { flex: 1 },
  doneTitle: { color: colors.secondaryText, textDecorationLine: 'line-through' },
}));
