import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { MenuSheet } from '../../../ui/menu-sheet';
import { Row } from '../../../ui/row';

interface ChoiceRowProps<Value> {
  title: string;
  icon: LucideIcon;
  options: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A row that shows `value` and opens a menu of `options`. */
export function ChoiceRow<Value>({ title, icon, options, value, getLabel, onChange }: ChoiceRowProps<Value>) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = options.map((option) => ({
    title: getLabel(option),
    isSelected: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <>
      <Row title={title} icon={icon} value={getLabel(value)} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <MenuSheet title={title} items={items} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
