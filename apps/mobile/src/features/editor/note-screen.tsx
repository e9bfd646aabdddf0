import type { NoteDetail } from '@planner/core/notes/get-note-detail';
import { type } from 'arktype';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import type { NewNoteKind } from '../notes/note-navigation';
import { editorApi } from './editor-api';
import { NoteEditor } from './note-editor';

const newNoteParamsSchema = type({ id: 'string.uuid', new: "'plain' | 'template'" });

function buildEmptyNote(id: string, kind: NewNoteKind): NoteDetail {
  return { id, kind, title: '', archived: false, deleted: false, taskLineIds: [], backlinks: [] };
}

/**
 * `line` is a task's sourceLineId, `search` is the query that found the note, and `new` is the kind of a note
 * that its first edit will create.
 */
export function NoteScreen() {
  const params = useLocalSearchParams<{ id: string; line?: string; search?: string; new?: string }>();
  const { id, line, search } = params;
  const newNoteKind = newNoteParamsSchema.allows(params) ? params.new : undefined;
  // Each save refetches this query. Selecting its status too would render, and resend the WebView's props.
  const { storedNote } = editorApi.useGetNoteDetailQuery(id, {
    selectFromResult: ({ currentData }) => ({ storedNote: currentData }),
  });
  if (storedNote === undefined) {
    return <Screen />;
  }
  const note = storedNote ?? (newNoteKind && buildEmptyNote(id, newNoteKind));
  if (note === undefined) {
    return (
      <Screen>
        <Stack.Screen options={{ title: 'Note' }} />
        <EmptyState
          title="Note not found"
          message="It was deleted, or it hasn’t synced to this device yet."
          action={{ label: 'Go to Notes', onPress: () => router.dismissTo('/notes') }}
        />
      </Screen>
    );
  }
  return (
    <NoteEditor
      key={id}
      note={note}
      isStored={storedNote !== null}
      newNoteKind={newNoteKind}
      target={{ lineId: line, searchText: search }}
    />
  );
}
