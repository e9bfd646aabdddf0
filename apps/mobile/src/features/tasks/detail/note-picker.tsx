import { useState } from 'react';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';
import { useListNotesQuery } from '../../notes/notes-api';

const MAX_RESULT_COUNT = 20;

export function NotePicker({
  onSelect,
  onClose,
}: {
  onSelect: (noteId: string) => void;
  onClose: () => void;
}) {
  const [searchText, setSearchText] = useState('');
  const { data: notes } = useListNotesQuery({
    searchText,
    tag: null,
    isArchived: false,
    limit: MAX_RESULT_COUNT,
  });

  function selectNote(noteId: string): void {
    onClose();
    onSelect(noteId);
  }

  return (
    <Sheet title="Link a note" onClose={onClose}>
      <Card>
        <TextField
          label="Search notes"
          value={searchText}
          enterKeyHint="search"
          onChangeText={setSearchText}
        />
      </Card>
      <Card>
        {notes?.map(({ id, title }) => (
          <Row key={id} title={title.text || 'Untitled'} onPress={() => selectNote(id)} />
        ))}
        {notes?.length === 0 && (
          <Row title="No notes found. Write one on the Notes page." color="secondaryText" />
        )}
      </Card>
    </Sheet>
  );
}
