import type { Occurrence } from '@planner/core/calendar/notes/event-notes';
import { isLocalDate } from '@planner/core/time/local-date';
import { toLocalDateTime } from '@planner/core/time/time-zone';
import FileClock from 'lucide-react-native/icons/file-clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { openNote } from '../notes/note-navigation';
import { useFormatters, useRegion } from '../time/time-hooks';
import {
  useEnsureEventNoteMutation,
  useFindEventNoteQuery,
  useFindPreviousEventNoteQuery,
} from './events-api';

export function EventNoteRows({ event }: { event: Occurrence }) {
  const { formatRelativeDate } = useFormatters();
  const { timeZone } = useRegion();
  const { currentData: note } = useFindEventNoteQuery(event);
  const { data: previousNote } = useFindPreviousEventNoteQuery(event);
  const [ensureEventNote] = useEnsureEventNoteMutation();

  async function openEventNote(): Promise<void> {
    const id = note?.id ?? (await ensureEventNote(event)).data;
    if (id !== undefined) {
      openNote(id);
    }
  }

  function formatStartDate(start: string): string {
    return formatRelativeDate(isLocalDate(start) ? start : toLocalDateTime(new Date(start), timeZone).date);
  }

  return (
    <Card>
      <Row
        icon={NotebookPen}
        title="Open note"
        color="accent"
        hasChevron
        onPress={() => void openEventNote()}
      />
      {previousNote && (
        <Row
          icon={FileClock}
          title="Previous note"
          value={previousNote.eventStart === null ? undefined : formatStartDate(previousNote.eventStart)}
          hasChevron
          onPress={() => openNote(previousNote.id)}
        />
      )}
    </Card>
  );
}
