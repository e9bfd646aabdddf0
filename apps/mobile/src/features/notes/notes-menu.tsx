import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton } from '../../ui/icon-button';
import { MenuSheet } from '../../ui/menu-sheet';

const MENU_ITEMS = [
  { title: 'Templates', icon: LayoutTemplate, hasChevron: true, onPress: () => router.push('/templates') },
  { title: 'Trash', icon: Trash, hasChevron: true, onPress: () => router.push('/trash') },
];

export function NotesMenu() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label="Templates and Trash" onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title="Notes" items={MENU_ITEMS} onClose={() => setIsOpen(false)} />}
    </>
  );
}
