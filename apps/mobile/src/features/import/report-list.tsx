import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../ui/action';
import { CardItem } from '../../ui/card-item';
import { Row } from '../../ui/row';
import { scrollProps } from '../../ui/scroll-props';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { ReportRow } from './build-report-rows';
import { ImportItemRow } from './import-item-row';
import type { ItemSelection } from './use-item-selection';

interface ReportListProps {
  title: string;
  subtitle: string;
  rows: ReportRow[];
  /** When given, items have checkboxes. */
  selection?: ItemSelection;
}

function getSelectAllAction(ids: string[], { excludedIds, setSelected }: ItemSelection): Action | undefined {
  const hasExcludedItem = ids.some((id) => excludedIds.has(id));
  const label = hasExcludedItem ? 'Select all' : 'Select none';
  return ids.length > 1 ? { label, onPress: () => setSelected(ids, hasExcludedItem) } : undefined;
}

function ReportListRow({ row, selection }: { row: ReportRow; selection?: ItemSelection }) {
  if (row.type === 'header') {
    const action = selection && getSelectAllAction(row.selectableIds, selection);
    return <SectionHeader title={row.title} color={row.color} action={action} />;
  }
  return (
    <CardItem position={row.position}>
      {row.type === 'item' ? (
        <ImportItemRow item={row.item} selection={selection} />
      ) : (
        <Row title={row.title} subtitle={row.message} />
      )}
    </CardItem>
  );
}

export function ReportList({ title, subtitle, rows, selection }: ReportListProps) {
  const header = (
    <View style={styles.header}>
      <Text variant="title" role="heading" aria-level={2} aria-live="polite">
        {title}
      </Text>
      {subtitle !== '' && (
        <Text variant="detail" color="secondaryText">
          {subtitle}
        </Text>
      )}
    </View>
  );
  return (
    <FlashList
      {...scrollProps}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <ReportListRow row={item} selection={selection} />}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.tiny, paddingHorizontal: spacing.tiny, paddingTop: spacing.small },
});
