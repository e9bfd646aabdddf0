import Plus from 'lucide-react-native/icons/plus';
import { Composer } from '../../ui/composer';
import { useDraft } from '../drafts/use-draft';
import { useAddLogEntryMutation } from './today-api';

interface LogComposerProps {
  autoFocus: boolean;
  onAddTask: () => void;
  onEntryAdded: () => void;
}

export function LogComposer({ autoFocus, onAddTask, onEntryAdded }: LogComposerProps) {
  const draft = useDraft('log');
  const [addLogEntry] = useAddLogEntryMutation();

  async function saveEntry(text: string): Promise<boolean> {
    const { error } = await addLogEntry(text);
    if (error === undefined) {
      onEntryAdded();
    }
    return error === undefined;
  }

  return (
    <Composer
      label="Log entry"
      placeholder="Log something…"
      submitLabel="Add to log"
      autoFocus={autoFocus}
      text={draft.text}
      onChangeText={draft.setText}
      onSubmit={() => void draft.submitText(saveEntry)}
      emptyAction={{ icon: Plus, label: 'Add task', onPress: onAddTask }}
    />
  );
}
