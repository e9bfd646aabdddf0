import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { createStyles, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { DragPressGuard } from '../gestures/drag-press-guard';
import { TaskRowText, type TaskRowTextProps } from '../task-row-text';

interface SelectableTaskRowProps extends TaskRowTextProps {
  isSelected: boolean;
  onSelect: (id: string) => void;
}

export const SelectableTaskRow = memo(function SelectableTaskRow({
  isSelected,
  onSelect,
  ...textProps
}: SelectableTaskRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = isSelected ? SquareCheck : Square;
  return (
    <DragPressGuard>
      <Touchable
        role="checkbox"
        aria-label={`Select ${textProps.task.title}`}
        aria-checked={isSelected}
        style={[styles.row, isSelected && styles.selectedRow]}
        onPress={() => onSelect(textProps.task.id)}
      >
        <Icon aria-hidden size={24} strokeWidth={1.5} color={isSelected ? colors.accent : colors.outline} />
        <TaskRowText {...textProps} />
      </Touchable>
    </DragPressGuard>
  );
});

const useStyles = createStyles((colors) => ({
  // Aligns the icon and the text with those of a TaskRow.
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 14 },
  selectedRow: { backgroundColor: colors.accentSurface },
}));
