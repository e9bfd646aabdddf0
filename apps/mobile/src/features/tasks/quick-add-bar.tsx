import type { LocalDate } from '@planner/core/time/local-date';
import X from 'lucide-react-native/icons/x';
import { Composer } from '../../ui/composer';
import { useDraft } from '../drafts/use-draft';
import { useCreateTaskMutation } from './tasks-api';

interface QuickAddBarProps {
  draftName: string;
  defaultDueDate: LocalDate | null;
  /** When given, the bar takes focus as it appears, and has a Close button while it is empty. */
  onClose?: () => void;
}

export function QuickAddBar({ draftName, defaultDueDate, onClose }: QuickAddBarProps) {
  const draft = useDraft(draftName);
  const [createTask] = useCreateTaskMutation();

  async function saveTask(title: string): Promise<boolean> {
    const { error } = await createTask({ title, dueDate: defaultDueDate });
    return error === undefined;
  }

  return (
    <Composer
      label="New task"
      placeholder="Add a task…"
      submitLabel="Save task"
      autoFocus={onClose !== undefined}
      text={draft.text}
      onChangeText={draft.setText}
      onSubmit={() => void draft.submitText(saveTask)}
      emptyAction={onClose && { icon: X, label: 'Close new task', onPress: onClose }}
    />
  );
}
