import { getListKey, INBOX_NAME } from '@planner/core/tasks/lists/list-name';
import { ColorDot } from '../../../ui/color-dot';
import { MenuSheet } from '../../../ui/menu-sheet';
import { useTheme } from '../../../ui/theme';
import { useListTaskListsQuery } from './lists-api';

interface ListMenuProps {
  /** The list to mark as current. */
  selectedName?: string;
  onSelect: (list: { id: string | null; name: string }) => void;
  onClose: () => void;
}

export function ListMenu({ selectedName, onSelect, onClose }: ListMenuProps) {
  const { colors } = useTheme();
  const { data: lists = [] } = useListTaskListsQuery();
  const items = [{ id: null, name: INBOX_NAME, color: colors.outline }, ...lists].map((list) => ({
    title: list.name,
    leading: <ColorDot color={list.color} />,
    isSelected: selectedName === undefined ? undefined : getListKey(list.name) === getListKey(selectedName),
    onPress: () => onSelect(list),
  }));
  return <MenuSheet title="Move to list" items={items} onClose={onClose} />;
}
