import { MAX_TITLE_LENGTH } from '@planner/core/tasks/task';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { TextInputProps } from '../../../ui/text-input';
import { GrowingTextInput } from './growing-text-input';
import { useSaveTitleMutation } from './task-detail-api';
import { useAutosavedText } from './use-autosaved-text';

interface TitleInputProps extends Pick<TextInputProps, 'label' | 'style'> {
  entity: 'tasks' | 'steps';
  item: { id: string; title: string };
}

/** Edits the title of a task or a step. Leaving it blank brings back the title from before the edit. */
export function TitleInput({ entity, item, ...inputProps }: TitleInputProps) {
  const [saveTitle] = useSaveTitleMutation();
  const [fallbackTitle, setFallbackTitle] = useState(item.title);
  const { text, setText } = useAutosavedText(item.title, (edit) =>
    saveTitle({ entity, id: item.id, fallbackTitle, ...edit }),
  );

  function restoreBlankTitle(): void {
    if (text.trim() === '') {
      setText(fallbackTitle);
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
      onFocus={() => setFallbackTitle(item.title)}
      onBlur={restoreBlankTitle}
    />
  );
}
