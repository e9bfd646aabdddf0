import type { NoteFilter } from '@planner/core/notes/list-notes';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { useListTagsQuery } from './notes-api';

// An import can bring thousands of tags, and a ChipGroup is not virtualized.
const TAG_PAGE_SIZE = 40;

interface NoteFilterChipsProps {
  filter: NoteFilter;
  onChange: (filter: NoteFilter) => void;
}

export function NoteFilterChips({ filter, onChange }: NoteFilterChipsProps) {
  const { data: tags = [] } = useListTagsQuery(undefined, { skip: !useIsFocused() });
  const [visibleCount, setVisibleCount] = useState(TAG_PAGE_SIZE);
  const { tag: selectedTag, isArchived } = filter;
  // The selected tag stays visible after its last note has lost it, so that it can be turned off.
  const visibleTags = new Set(tags.slice(0, visibleCount).concat(selectedTag ?? []));
  return (
    <ChipGroup isScrollable>
      <Chip
        label="All"
        isSelected={selectedTag === null && !isArchived}
        onPress={() => onChange({ tag: null, isArchived: false })}
      />
      <Chip
        label="Archived"
        isSelected={isArchived}
        onPress={() => onChange({ ...filter, isArchived: !isArchived })}
      />
      {Array.from(visibleTags, (tag) => (
        <Chip
          key={tag}
          label={`#${tag}`}
          isSelected={tag === selectedTag}
          onPress={() => onChange({ ...filter, tag: tag === selectedTag ? null : tag })}
        />
      ))}
      {tags.length > visibleCount && (
        <Chip
          label="More tags"
          variant="tinted"
          onPress={() => setVisibleCount(visibleCount + TAG_PAGE_SIZE)}
        />
      )}
    </ChipGroup>
  );
}
