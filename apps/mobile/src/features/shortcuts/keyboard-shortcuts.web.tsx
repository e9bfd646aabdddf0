import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { MenuSheet } from '../../ui/menu-sheet';

const HELP_KEY = '?';

function openTab(path: string): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate(path);
}

const SHORTCUTS = [
  { key: 'L', title: 'New log entry', onPress: () => router.push('/new/log') },
  { key: 'T', title: 'New task', onPress: () => router.push('/new/task') },
  { key: 'N', title: 'New note', onPress: () => router.push('/new/note') },
  { key: '/', title: 'Search', onPress: () => router.navigate('/search') },
  { key: '1', title: 'Today', onPress: () => openTab('/') },
  { key: '2', title: 'Tasks', onPress: () => openTab('/tasks') },
  { key: '3', title: 'Notes', onPress: () => openTab('/notes') },
  { key: '4', title: 'Calendar', onPress: () => openTab('/calendar') },
];

/** Returns false for a key that belongs to a field, a dialog or the browser. */
function isShortcutEvent({ target, altKey, ctrlKey, metaKey, repeat }: KeyboardEvent): boolean {
  const isInField =
    target instanceof Element && target.closest('input, textarea, [contenteditable]') !== null;
  const hasDialog = document.querySelector('[aria-modal="true"]') !== null;
  return !(isInField || hasDialog || altKey || ctrlKey || metaKey || repeat);
}

export function KeyboardShortcuts() {
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const shortcut = SHORTCUTS.find(({ key }) => key === event.key?.toUpperCase());
      if (event.key === 'Escape' && !event.isComposing && event.target instanceof HTMLInputElement) {
        event.target.blur();
      } else if (event.key === HELP_KEY && isShortcutEvent(event)) {
        setIsHelpOpen(true);
      } else if (shortcut !== undefined && isShortcutEvent(event)) {
        event.preventDefault();
        shortcut.onPress();
      }
    }
    // react-native-web's TextInput stops the propagation of key events.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);

  if (!isHelpOpen) {
    return null;
  }
  const items = SHORTCUTS.map(({ key, ...item }) => ({ ...item, value: key }));
  return <MenuSheet title="Keyboard shortcuts" items={items} onClose={() => setIsHelpOpen(false)} />;
}
