import Plus from 'lucide-react-native/icons/plus';
import Type from 'lucide-react-native/icons/type';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import { Composer } from '../../ui/composer';
import { Row } from '../../ui/row';
import { QuickAddChips } from './quick-add/quick-add-chips';
import { useQuickAdd, type QuickAddDefaults } from './quick-add/use-quick-add';

interface QuickAddBarProps extends QuickAddDefaults {
  /** When given, the bar takes focus as it appears, and has a Close button while it is empty. */
  onClose?: () => void;
}

export function QuickAddBar({ onClose, ...defaults }: QuickAddBarProps) {
  const quickAdd = useQuickAdd(defaults);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  // The offer is shown in the bar, because a sheet or an alert would close the keyboard.
  const [isOfferingList, setIsOfferingList] = useState(false);
  // In a browser, pressing a button takes the focus from the input.
  const focusInput = () => inputRef.current?.focus();

  function changeText(text: string): void {
    setIsOfferingList(false);
    quickAdd.setText(text);
  }

  function saveTask(submitTask: () => void): void {
    setIsOfferingList(false);
    submitTask();
    focusInput();
  }

  function submitText(): void {
    if (quickAdd.isNewList && !isOfferingList) {
      setIsOfferingList(true);
    } else {
      saveTask(quickAdd.submitTask);
    }
  }

  return (
    <>
      {isOfferingList ? (
        <>
          <Row
            title={`Create the list “${quickAdd.result.listName}”`}
            icon={Plus}
            color="accent"
            onPress={() => saveTask(quickAdd.submitTask)}
          />
          <Row
            title="Keep it in the title"
            icon={Type}
            onPress={() => saveTask(quickAdd.submitWithoutNewList)}
          />
        </>
      ) : (
        <QuickAddChips quickAdd={quickAdd} onChipPressed={focusInput} />
      )}
      <Composer
        ref={inputRef}
        label="New task"
        placeholder="Add a task…"
        submitLabel="Save task"
        autoFocus={onClose !== undefined}
        text={quickAdd.text}
        onChangeText={changeText}
        onSubmit={submitText}
        emptyAction={onClose && { icon: X, label: 'Close new task', onPress: onClose }}
      />
    </>
  );
}
