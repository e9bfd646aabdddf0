import type { NoteDetail } from '@planner/core/notes/get-note-detail';
import { collapseWhitespace } from '@planner/core/text/collapse-whitespace';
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
  const [typedTitle, setTypedTitle] = useState<{ text: string; isSaved: boolean } | null>(null);
  const renameRef = useRef<{ previousTitle: string; title: string }>(null);
  const { id, kind } = note;

  // The stored title is read back some time after the save, and the field must not show the old one meanwhile.
  if (typedTitle?.isSaved && collapseWhitespace(typedTitle.text) === note.title) {
    setTypedTitle(null);
  }

  // Saves once more, in case the last keystroke's save failed.
  const finishRename = useCallback(async () => {
    const rename = renameRef.current;
    if (rename === null) {
      return;
    }
    // Both are queued now, because a sign-out closes the database after the queued writes.
    const [{ error }] = await Promise.all([
      saveNoteTitle({ id, kind, title: rename.title }),
      renameNoteLinks(rename),
    ]);
    if (error === undefined && renameRef.current === rename) {
      renameRef.current = null;
      setTypedTitle({ text: rename.title, isSaved: true });
    }
  }, [id, kind, renameNoteLinks, saveNoteTitle]);

  // Going back unmounts the input without a blur event.
  useEffect(() => () => void finishRename(), [finishRename]);

  function changeTitle(title: string): void {
    renameRef.current = { previousTitle: renameRef.current?.previousTitle ?? note.title, title };
    setTypedTitle({ text: title, isSaved: false });
    void saveNoteTitle({ id, kind, title });
  }

  return (
    <TextInput
      {...inputProps}
      label="Title"
      placeholder="Title"
      value={typedTitle?.text ?? note.title}
      multiline
      submitBehavior="submit"
      // react-native-web has no submitBehavior.
      blurOnSubmit
      enterKeyHint="next"
      maxFontSizeMultiplier={1.5}
      style={styles.input}
      onChangeText={changeTitle}
      onBlur={() => void finishRename()}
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
