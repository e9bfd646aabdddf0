import type { ChangeScope } from '@planner/core/tasks/series/edit-schedule';
import { MenuSheet } from '../../../ui/menu-sheet';

interface ScopeMenuProps {
  onSelect: (scope: ChangeScope) => void;
  onClose: () => void;
}

export function ScopeMenu({ onSelect, onClose }: ScopeMenuProps) {
  const items = [
    { title: 'Only this one', onPress: () => onSelect('occurrence') },
    { title: 'This and all future ones', onPress: () => onSelect('series') },
  ];
  return <MenuSheet title="Change a repeating task" items={items} onClose={onClose} />;
}
