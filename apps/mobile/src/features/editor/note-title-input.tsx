import type { NoteDetail } from '@planner/core/notes/get-note-detail';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from '../../ui/text-input';
import { spacing, typography } from '../../ui/theme';
import { editorApi } from './editor-api';

const MAX_VISIBLE_LINES = 3;

interface NoteTitleInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'readOnly' | 'onFocus' | 'onSubmitEditing'
> {
  note: NoteDetail;
}

/** Saves the title on each keystroke, and updates the links to the note once the edit has ended. */
export function NoteTitleInput({ note, ...inputProps }: NoteTitleInputProps) {
  const [saveNoteTitle] = editorApi.useSaveNoteTitleMutation();
  const [renameNoteLinks] = editorApi.useRenameNoteLinksMutation();
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const renameRef = useRef<{ previousTitle: string; title: string }>(null);

  const finishRename = useCallback(() => {
    if (renameRef.current !== null) {
      void renameNoteLinks(renameRef.current);
      renameRef.current = null;
    }
    setTypedTitle(null);
  }, [renameNoteLinks]);

  // Going back unmounts the input without a blur event.
  useEffect(() => finishRename, [finishRename]);

  function changeTitle(title: string): void {
    renameRef.current = { previousTitle: renameRef.current?.previousTitle ?? note.title, title };
    setTypedTitle(title);
    void saveNoteTitle({ id: note.id, kind: note.kind, title });
  }

  return (
    <TextInput
      {...inputProps}
      label="Title"
      placeholder="Title"
      value={typedTitle ?? note.title}
      multiline
      submitBehavior="submit"
      // react-native-web has no submitBehavior.
      blurOnSubmit
      enterKeyHint="next"
      maxFontSizeMultiplier={1.5}
      style={styles.input}
      onChangeText={changeTitle}
      onBlur={finishRename}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.largeTitle,
    maxHeight: MAX_VISIBLE_LINES * typography.largeTitle.lineHeight + 2 * spacing.tiny,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.tiny,
  },
});
