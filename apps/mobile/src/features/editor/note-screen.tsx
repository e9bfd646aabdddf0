import type { NoteDetail } from '@planner/core/notes/get-note-detail';
import { isLineId } from '@planner/core/notes/markdown/line-id';
import { type } from 'arktype';
import { router, useLocalSearchParams } from 'expo-router';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import type { NewNoteKind } from '../notes/note-navigation';
import { editorApi } from './editor-api';
import { NoteEditor } from './note-editor';

const newNoteParamsSchema = type({ id: 'string.uuid', new: "'plain' | 'template'" });

function buildEmptyNote(id: string, kind: NewNoteKind): NoteDetail {
  return { id, kind, title: '', archived: false, deleted: false, taskLineIds: [], backlinks: [] };
}

/** `line` is a task's sourceLineId, and `new` is the kind of a note that its first edit will create. */
export function NoteScreen() {
  const params = useLocalSearchParams<{ id: string; line?: string; new?: string }>();
  const { id, line = '' } = params;
  const newNoteKind = newNoteParamsSchema.allows(params) ? params.new : undefined;
  const { currentData: storedNote } = editorApi.useGetNoteDetailQuery(id);
  if (storedNote === undefined) {
    return <Screen />;
  }
  const note = storedNote ?? (newNoteKind && buildEmptyNote(id, newNoteKind));
  if (note === undefined) {
    return (
      <Screen>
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
      targetLineId={isLineId(line) ? line : null}
    />
  );
}
