import { getListKey } from '@planner/core/tasks/lists/list-name';
import type { QuickAddTokenKind } from '@planner/core/tasks/quick-add/parse-quick-add';
import { describeRepeatRule } from '@planner/core/tasks/recurrence/describe-repeat-rule';
import type { TaskList } from '@planner/core/tasks/task-list';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/chip';
import { ChipGroup } from '../../../ui/chip-group';
import { ColorDot } from '../../../ui/color-dot';
import { spacing } from '../../../ui/theme';
import { useFormatters, useRegion } from '../../time/time-hooks';
import { describePriority } from '../priorities';
import type { useQuickAdd } from './use-quick-add';

const MAX_SUGGESTION_COUNT = 4;
const UNFINISHED_LIST_PATTERN = /(?:^|\s)@([^@\s][^@]*)?$/;

/** Returns the lists whose name starts with the text after the final "@". */
function listSuggestions(text: string, lists: TaskList[]): TaskList[] {
  const match = UNFINISHED_LIST_PATTERN.exec(text);
  if (match === null) {
    return [];
  }
  const prefix = getListKey(match[1] ?? '');
  return lists
    .filter(({ name }) => getListKey(name).startsWith(prefix) && getListKey(name) !== prefix)
    .slice(0, MAX_SUGGESTION_COUNT);
}

interface QuickAddChipsProps {
  quickAdd: ReturnType<typeof useQuickAdd>;
  onChipPressed: () => void;
}

export function QuickAddChips({ quickAdd, onChipPressed }: QuickAddChipsProps) {
  const { text, lists, result, isNewList } = quickAdd;
  const { formatRelativeDate, formatTime } = useFormatters();
  const { locale } = useRegion();
  const suggestions = listSuggestions(text, lists);
  const kinds = [...new Set(result.tokens.map(({ kind }) => kind))];
  if (kinds.length === 0 && suggestions.length === 0) {
    return null;
  }

  const dateLabel = result.dueDate === null ? '' : formatRelativeDate(result.dueDate);
  const timeLabel = result.dueTime === null ? '' : formatTime(result.dueTime);
  const labels: Record<QuickAddTokenKind, string> = {
    date: dateLabel,
    // A time alone can mean today or tomorrow.
    time: kinds.includes('date') || kinds.includes('repeat') ? timeLabel : `${dateLabel} ${timeLabel}`,
    list: `${isNewList ? 'New list: ' : ''}${result.listName}`,
    priority: describePriority(result.priority),
    repeat: result.repeatRule === null ? '' : describeRepeatRule(result.repeatRule, locale),
  };

  function dismissChip(kind: QuickAddTokenKind): void {
    quickAdd.dismissTokens(kind);
    onChipPressed();
  }

  function completeListName(name: string): void {
    quickAdd.setText(`${text.slice(0, text.lastIndexOf('@'))}@${name} `);
    onChipPressed();
  }

  return (
    <View style={styles.container}>
      <ChipGroup>
        {kinds.map((kind) => (
          <Chip
            key={kind}
            label={labels[kind]}
            accessibilityLabel={`${labels[kind]}, keep as text`}
            variant="tinted"
            trailingIcon={X}
            onPress={() => dismissChip(kind)}
          />
        ))}
        {suggestions.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={`@${name}`}
            leading={<ColorDot color={color} />}
            onPress={() => completeListName(name)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.large, paddingTop: spacing.tiny, marginBottom: -spacing.tiny },
});
