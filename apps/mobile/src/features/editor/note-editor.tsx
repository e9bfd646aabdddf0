import { findTargetOffset, type LineTarget } from '@planner/core/notes/find-target-offset';
import type { NoteDetail } from '@planner/core/notes/get-note-detail';
import { createLineId } from '@planner/core/notes/markdown/line-id';
import { Stack, useFocusEffect } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { TextButton } from '../../ui/text-button';
import type { NewNoteKind } from '../notes/note-navigation';
import { ReadOnlyBanner } from '../subscription/read-only-banner';
import { useIsReadOnly } from '../subscription/use-subscription';
import { Backlinks } from './backlinks';
import { EditorHost } from './editor-host';
import type { InitialText } from './editor-protocol';
import { EditorToolbar } from './editor-toolbar';
import { NoteBanner } from './note-banner';
import { NoteMenu } from './note-menu';
import { NoteTitleInput } from './note-title-input';
import { useEditorActions } from './use-editor-actions';
import { useEditorBuffer } from './use-editor-buffer';
import { useEditorHandle } from './use-editor-handle';

interface NoteEditorProps {
  note: NoteDetail;
  /** False for a new note before its first edit. */
  isStored: boolean;
  newNoteKind: NewNoteKind | undefined;
  target: LineTarget;
}

export function NoteEditor({ note, isStored, newNoteKind, target }: NoteEditorProps) {
  const { createId } = useAccount();
  const isReadOnly = useIsReadOnly() || note.deleted;
  const { editor, editorRef, editorKey } = useEditorHandle();
  const { buffer, hasSaveFailed } = useEditorBuffer(note.id, newNoteKind, editor.applyExternalEdit);
  const actions = useEditorActions(note.id);
  const [isEditing, setIsEditing] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const stopEditing = useCallback(() => {
    editor.runCommand('blur');
    setIsEditing(false);
  }, [editor]);

  // Navigation dismisses the keyboard of a native input, but not that of a WebView.
  useFocusEffect(useCallback(() => stopEditing, [stopEditing]));

  async function loadText(): Promise<InitialText> {
    const { text, revision } = await buffer.loadText();
    return { text, revision, targetOffset: findTargetOffset(text, target) };
  }

  function openMenu(): void {
    stopEditing();
    setIsMenuOpen(true);
  }

  function renderFooter() {
    if (isEditing && !isReadOnly) {
      const makeTask = () => editor.makeTask(createLineId(createId()));
      return (
        <EditorToolbar
          onCommand={editor.runCommand}
          onMakeTask={note.kind === 'template' ? undefined : makeTask}
        />
      );
    }
    return note.backlinks.length > 0 && <Backlinks notes={note.backlinks} />;
  }

  const renderHeaderButtons = () => (
    <View style={styles.headerButtons}>
      {isEditing && !isReadOnly && <TextButton label="Done" onPress={stopEditing} />}
      <IconButton
        icon={Ellipsis}
        label="Note actions"
        isDisabled={!isStored || note.deleted}
        onPress={openMenu}
      />
    </View>
  );

  return (
    <Screen footer={renderFooter()}>
      <Stack.Screen
        options={{ title: note.kind === 'template' ? 'Template' : 'Note', headerRight: renderHeaderButtons }}
      />
      <ReadOnlyBanner />
      <NoteBanner note={note} hasSaveFailed={hasSaveFailed} onRetry={() => void buffer.flushText()} />
      <NoteTitleInput
        note={note}
        autoFocus={!isStored}
        readOnly={isReadOnly}
        onFocus={() => setIsEditing(false)}
        onSubmitEditing={() => editor.runCommand('focus')}
      />
      <EditorHost
        {...actions}
        key={editorKey}
        ref={editorRef}
        isReadOnly={isReadOnly}
        taskLineIds={note.taskLineIds}
        loadText={loadText}
        onEdit={buffer.applyEdit}
        onFocus={() => setIsEditing(true)}
        onProcessTerminated={editor.restartEditor}
      />
      {isMenuOpen && <NoteMenu note={note} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ headerButtons: { flexDirection: 'row', alignItems: 'center' } });
