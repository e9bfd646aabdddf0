import type { TrashItem } from '@planner/core/trash/list-trash';
import { Stack } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useToast } from '../../ui/toast-provider';
import { openNote } from '../notes/note-navigation';
import { useFormatInstant } from '../notes/use-format-instant';
import { ResultList } from '../search/result-list';
import { useListTrashQuery, useRestoreTrashItemMutation } from './trash-api';

const MAX_PREVIEW_LENGTH = 60;

function TrashRow({ item }: { item: TrashItem }) {
  const formatInstant = useFormatInstant();
  const showToast = useToast();
  const [restoreTrashItem] = useRestoreTrashItemMutation();
  const isNote = item.kind === 'note';
  const title = item.title || item.preview.slice(0, MAX_PREVIEW_LENGTH) || 'Untitled';

  async function restoreItem(): Promise<void> {
    const { error } = await restoreTrashItem(item);
    if (error === undefined) {
      showToast({ message: isNote ? 'Note restored' : 'Task restored' });
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Row
          icon={isNote ? FileText : CircleCheck}
          title={title}
          subtitle={formatInstant(item.deletedAt)}
          onPress={isNote ? () => openNote(item.id) : undefined}
        />
      </View>
      <Chip
        label="Restore"
        accessibilityLabel={`Restore ${title}`}
        variant="tinted"
        onPress={() => void restoreItem()}
      />
    </View>
  );
}

export function TrashScreen() {
  const { data: items } = useListTrashQuery();
  return (
    <Screen>
      <Stack.Screen options={{ title: 'Trash' }} />
      <Text variant="detail" color="secondaryText" style={styles.notice}>
        Notes and tasks are erased 30 days after you delete them.
      </Text>
      <ResultList
        items={items}
        emptyState={
          <EmptyState title="Trash is empty" message="If you delete something by mistake, restore it here." />
        }
        renderRow={(item) => <TrashRow item={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.large },
  summary: { flex: 1 },
  notice: { paddingHorizontal: spacing.large, paddingVertical: spacing.tiny },
});
