import type { NoteDetail } from '@planner/core/notes/get-note-detail';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { Text } from '../../ui/text';
import { openNote } from '../notes/note-navigation';

export function Backlinks({ notes }: { notes: NoteDetail['backlinks'] }) {
  return (
    <ChipGroup isScrollable>
      <Text variant="label" color="secondaryText" style={styles.label}>
        Linked from
      </Text>
      {notes.map(({ id, title }) => (
        <Chip key={id} label={title || 'Untitled'} variant="tinted" onPress={() => openNote(id)} />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ label: { alignSelf: 'center' } });
