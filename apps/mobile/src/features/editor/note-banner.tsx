import type { NoteDetail } from '@planner/core/notes/get-note-detail';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { spacing } from '../../ui/theme';
import { useRestoreNoteMutation, useSetNoteArchivedMutation } from '../notes/notes-api';

interface NoteBannerProps {
  note: NoteDetail;
  hasSaveFailed: boolean;
  onRetry: () => void;
}

/** Shows the most important lasting state of the note, with its remedy. */
export function NoteBanner({
  note: { id, kind, deleted, archived },
  hasSaveFailed,
  onRetry,
}: NoteBannerProps) {
  const [restoreNote] = useRestoreNoteMutation();
  const [setNoteArchived] = useSetNoteArchivedMutation();

  function renderBanner() {
    if (hasSaveFailed) {
      return (
        <Banner
          tone="error"
          message="Your latest changes aren’t saved."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      );
    }
    if (deleted) {
      return (
        <Banner
          message="This note is in Trash."
          action={{ label: 'Restore', onPress: () => void restoreNote(id) }}
        />
      );
    }
    if (archived) {
      const onPress = () => void setNoteArchived({ id, archived: false });
      return <Banner message="This note is archived." action={{ label: 'Unarchive', onPress }} />;
    }
    return (
      kind === 'template' && (
        <Banner message="Template: new notes fill in {{date}}, {{time}} and {{title}}." />
      )
    );
  }

  const banner = renderBanner();
  return banner && <View style={styles.container}>{banner}</View>;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.large, paddingBottom: spacing.small },
});
