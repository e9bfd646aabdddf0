import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { IconButton } from '../../ui/icon-button';
import { MenuSheet } from '../../ui/menu-sheet';

export function TasksMenuButton({ onStartSelection }: { onStartSelection: () => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const items = [
    { title: 'Select tasks', icon: SquareCheck, onPress: onStartSelection },
    { title: 'Edit lists', icon: List, hasChevron: true, onPress: () => router.push('/lists') },
    { title: 'Trash', icon: Trash2, hasChevron: true, onPress: () => router.push('/trash') },
  ];
  return (
    <>
      <IconButton icon={Ellipsis} label="More task options" onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title="Tasks" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
