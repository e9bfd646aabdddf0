import type { SearchResult } from '@planner/core/search/search-result';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import { openNoteAtMatch } from '../notes/note-navigation';
import { useFormatInstant } from '../notes/use-format-instant';
import { useFormatters } from '../time/time-hooks';
import { ResultRow } from './result-row';

const ICONS = { note: FileText, task: CircleCheck, event: Calendar };

function useResultDetails(result: SearchResult): (string | null)[] {
  const { formatRelativeDate } = useFormatters();
  const formatInstant = useFormatInstant();
  switch (result.kind) {
    case 'note':
      return result.logDate === null
        ? [result.archived ? 'Archived note' : 'Note', formatInstant(result.editedAt)]
        : ['Log', formatRelativeDate(result.logDate)];
    case 'task':
      return [
        result.status === 'done' ? 'Completed task' : 'Task',
        result.dueDate && formatRelativeDate(result.dueDate),
      ];
    case 'event':
      return ['Event', result.allDay ? formatRelativeDate(result.start) : formatInstant(result.start)];
  }
}

export function SearchResultRow({ result, searchText }: { result: SearchResult; searchText: string }) {
  const { kind, id, title, snippet } = result;
  const details = useResultDetails(result);
  return (
    <ResultRow
      icon={ICONS[kind]}
      title={title}
      snippet={snippet}
      detail={details.filter(Boolean).join(' · ')}
      onPress={() =>
        kind === 'note'
          ? openNoteAtMatch(id, searchText)
          : router.push({ pathname: `/${kind}/[id]`, params: { id } })
      }
    />
  );
}
