import type { DayNote } from '@planner/core/today/list-day-notes';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { openNote } from '../notes/note-navigation';

// An import can give thousands of notes the same editedAt date.
const PAGE_SIZE = 20;

export function DayNotes({ notes }: { notes: DayNote[] }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = notes.length - visibleCount;
  return (
    <ChipGroup>
      {notes.slice(0, visibleCount).map(({ id, title }) => (
        <Chip key={id} label={title || 'Untitled'} onPress={() => openNote(id)} />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={`${hiddenCount} more`}
          variant="tinted"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ChipGroup>
  );
}
