import type { SearchKind } from '@planner/core/search/search-tables';
import { Stack, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ResultList } from './result-list';
import { useSearchAllQuery } from './search-api';
import { SearchBar } from './search-bar';
import { SearchResultRow } from './search-result-row';
import { useResultLimit } from './use-result-limit';

const KIND_OPTIONS: { label: string; kind?: SearchKind }[] = [
  { label: 'All' },
  { label: 'Notes', kind: 'note' },
  { label: 'Tasks', kind: 'task' },
  { label: 'Events', kind: 'event' },
];

const INTRODUCTION = {
  title: 'Find anything',
  message: 'Type a word from a note, a log entry, a task or an event.',
};
const NO_RESULTS = { title: 'No results', message: 'Check the spelling, or try fewer words.' };

export function SearchScreen() {
  const [text, setText] = useState('');
  const [kind, setKind] = useState<SearchKind>();
  const listKey = JSON.stringify([text, kind]);
  const { limit, raiseLimit } = useResultLimit(listKey);
  // This screen stays mounted under the editor, where every save would refetch it.
  const { data: results } = useSearchAllQuery({ text, kind, limit }, { skip: !useIsFocused() });
  return (
    <Screen footer={<SearchBar label="Search everything" text={text} autoFocus onChangeText={setText} />}>
      <Stack.Screen options={{ title: 'Search' }} />
      <ChipGroup isScrollable>
        {KIND_OPTIONS.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.kind === kind}
            onPress={() => setKind(option.kind)}
          />
        ))}
      </ChipGroup>
      <ResultList
        listKey={listKey}
        items={results}
        emptyState={<EmptyState {...(text.trim() === '' ? INTRODUCTION : NO_RESULTS)} />}
        renderRow={(result) => <SearchResultRow result={result} searchText={text} />}
        onEndReached={raiseLimit}
      />
    </Screen>
  );
}
