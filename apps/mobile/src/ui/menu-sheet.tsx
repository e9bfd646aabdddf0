import { Card } from './card';
import { Row, type RowProps } from './row';
import { Sheet } from './sheet';

export type MenuItem = RowProps & { onPress: () => void };

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A sheet of actions or options. It closes before the selected item's `onPress` runs. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {items.map((item, index) => (
          <Row key={index} {...item} onPress={() => selectItem(item)} />
        ))}
      </Card>
    </Sheet>
  );
}
