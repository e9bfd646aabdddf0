import { MAX_TITLE_LENGTH } from '@planner/core/tasks/task';
import { Platform } from 'react-native';
import type { TextInputProps } from '../../../ui/text-input';
import { GrowingTextInput } from './growing-text-input';
import { useSaveTitleMutation } from './task-detail-api';
import { useAutosavedText } from './use-autosaved-text';

interface TitleInputProps extends Pick<TextInputProps, 'label' | 'style'> {
  entity: 'tasks' | 'steps';
  item: { id: string; title: string };
}

/** Edits the title of a task or a step. Leaving it blank brings the stored title back. */
export function TitleInput({ entity, item, ...inputProps }: TitleInputProps) {
  const [saveTitle] = useSaveTitleMutation();
  const { text, setText, resetText } = useAutosavedText(item.title, (edit) =>
    saveTitle({ entity, id: item.id, ...edit }),
  );

  function restoreBlankTitle(): void {
    if (text.trim() === '') {
      resetText(item.title);
    }
  }

  return (
    <GrowingTextInput
      {...inputProps}
      // react-native-web has no submitBehavior.
      {...(Platform.OS === 'web'
        ? { blurOnSubmit: true, onSubmitEditing: restoreBlankTitle }
        : { submitBehavior: 'blurAndSubmit' })}
      value={text}
      maxLength={MAX_TITLE_LENGTH}
      enterKeyHint="done"
      onChangeText={setText}
      onBlur={restoreBlankTitle}
    />
  );
}
