import type { NoteFilter } from '@planner/core/notes/list-notes';
import { formatCount } from '@planner/core/text/format-count';
import { useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { TabHeader } from '../../navigation/tab-header';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { ResultList } from '../search/result-list';
import { ResultRow } from '../search/result-row';
import { SearchBar } from '../search/search-bar';
import { useResultLimit } from '../search/use-result-limit';
import { openPaywall } from '../subscription/open-paywall';
import { useIsReadOnly } from '../subscription/use-subscription';
import { useRefreshControl } from '../sync/use-refresh-control';
import { NewNoteSheet } from './new-note-sheet';
import { NoteFilterChips } from './note-filter-chips';
import { openNoteAtMatch } from './note-navigation';
import { useCountNotesQuery, useListNotesQuery } from './notes-api';
import { NotesMenu } from './notes-menu';
import { useFormatInstant } from './use-format-instant';

function getEmptyText(searchText: string, { tag, isArchived }: NoteFilter) {
  if (searchText.trim() !== '' || tag !== null) {
    const otherNotes = isArchived ? 'turn off Archived' : 'look in Archived';
    return { title: 'No matching notes', message: `Try another word or tag, or ${otherNotes}.` };
  }
  return isArchived
    ? { title: 'Nothing archived', message: 'Archive a note from its menu to keep it out of your list.' }
    : { title: 'No notes yet', message: 'Tap + to write one.' };
}

export function NotesScreen() {
  const formatInstant = useFormatInstant();
  const refreshControl = useRefreshControl();
  const isReadOnly = useIsReadOnly();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<NoteFilter>({ tag: null, isArchived: false });
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const listKey = JSON.stringify([searchText, filter]);
  const { limit, raiseLimit } = useResultLimit(listKey);
  // This screen stays mounted under the editor, where every save would refetch it.
  const queryOptions = { skip: !useIsFocused() };
  const { data: notes } = useListNotesQuery({ ...filter, searchText, limit }, queryOptions);
  const { data: noteCount } = useCountNotesQuery(filter, queryOptions);

  const footer = (
    <SearchBar label="Search notes" text={searchText} onChangeText={setSearchText}>
      <IconButton
        icon={Plus}
        label="New note"
        isFilled
        onPress={isReadOnly ? openPaywall : () => setIsChoosingTemplate(true)}
      />
    </SearchBar>
  );
  return (
    <Screen footer={footer}>
      <TabHeader title="Notes" subtitle={noteCount === undefined ? '' : formatCount(noteCount, 'note')}>
        <NotesMenu />
      </TabHeader>
      <NoteFilterChips filter={filter} onChange={setFilter} />
      <ResultList
        listKey={listKey}
        items={notes}
        refreshControl={refreshControl}
        emptyState={<EmptyState {...getEmptyText(searchText, filter)} />}
        renderRow={({ id, title, snippet, editedAt }) => (
          <ResultRow
            title={title}
            snippet={snippet}
            detail={formatInstant(editedAt)}
            onPress={() => openNoteAtMatch(id, searchText)}
          />
        )}
        onEndReached={raiseLimit}
      />
      {isChoosingTemplate && <NewNoteSheet onClose={() => setIsChoosingTemplate(false)} />}
    </Screen>
  );
}
