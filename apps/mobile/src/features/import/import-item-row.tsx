import type { ImportedNote, ImportedTask } from '@planner/core/import/parsed-import';
import type { ImportItem } from '@planner/core/import/preview-import';
import { describeRepeatRule } from '@planner/core/tasks/recurrence/describe-repeat-rule';
import { formatCount } from '@planner/core/text/format-count';
import { formatDate, formatTime } from '@planner/core/time/format-date-time';
import { toLocalDateTime } from '@planner/core/time/time-zone';
import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';
import type { Region } from '../../platform/device/device';
import { Checkbox } from '../../ui/checkbox';
import { Text } from '../../ui/text';
import { createStyles, MIN_TARGET_SIZE, radii, spacing, useTheme } from '../../ui/theme';
import { useRegion } from '../time/time-hooks';
import type { ItemSelection } from './use-item-selection';

const MAX_WARNING_LINES = 20;

function listNoteDetails(note: ImportedNote, { locale, timeZone }: Region) {
  return [
    formatDate(toLocalDateTime(new Date(note.editedAt), timeZone).date, locale, 'medium'),
    note.archived && 'Archived',
    note.tags.map((tag) => `#${tag}`).join(' '),
  ];
}

function listTaskDetails(task: ImportedTask, { locale, uses24HourClock }: Region) {
  return [
    task.status === 'done' && 'Done',
    task.listName,
    task.dueDate && formatDate(task.dueDate, locale, 'medium'),
    task.dueTime && formatTime(task.dueTime, locale, uses24HourClock),
    task.repeatRule && describeRepeatRule(task.repeatRule, locale),
    task.steps.length > 0 && formatCount(task.steps.length, 'step'),
  ];
}

function formatWarnings(warnings: string[]): string {
  const hiddenCount = warnings.length - MAX_WARNING_LINES;
  return (
    warnings.slice(0, MAX_WARNING_LINES).join('\n') + (hiddenCount > 0 ? `\nand ${hiddenCount} more` : '')
  );
}

export function ImportItemRow({ item, selection }: { item: ImportItem; selection?: ItemSelection }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const region = useRegion();
  const title = item.content.title || 'Untitled';
  const details =
    item.type === 'note' ? listNoteDetails(item.content, region) : listTaskDetails(item.content, region);
  const detailText = details.filter(Boolean).join(' · ');
  const { warnings } = item.content;
  const isSelected = !selection?.excludedIds.has(item.id);

  return (
    <View style={[styles.row, !selection && styles.rowWithoutCheckbox]}>
      {item.isDuplicate && (
        <View style={styles.icon}>
          <Copy aria-hidden size={18} color={colors.outline} />
        </View>
      )}
      {selection && !item.isDuplicate && (
        <Checkbox
          label={title}
          isChecked={isSelected}
          onPress={() => selection.setSelected([item.id], !isSelected)}
        />
      )}
      <View style={styles.content}>
        <Text numberOfLines={2} color={item.isDuplicate ? 'secondaryText' : 'text'}>
          {title}
        </Text>
        {detailText !== '' && (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {detailText}
          </Text>
        )}
        {item.isDuplicate && (
          <View style={styles.badge}>
            <Text variant="caption">duplicate, will skip</Text>
          </View>
        )}
        {!item.isDuplicate && warnings.length > 0 && (
          <Text variant="caption" color="warning">
            {formatWarnings(warnings)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.tiny, paddingRight: spacing.large },
  rowWithoutCheckbox: { paddingLeft: spacing.large },
  icon: { width: MIN_TARGET_SIZE, alignItems: 'center' },
  content: { flex: 1, paddingVertical: spacing.small },
  badge: {
    alignSelf: 'flex-start',
    marginTop: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
}));
