import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { CardItem, getCardPosition } from '../../ui/card-item';
import { scrollProps } from '../../ui/scroll-props';
import { spacing } from '../../ui/theme';

const contentContainerStyle = { ...scrollProps.contentContainerStyle, paddingTop: spacing.small };

interface ResultListProps<Item> extends Pick<FlashListProps<Item>, 'refreshControl'> {
  /** The list scrolls to its top when this changes. */
  listKey?: string;
  /** Undefined until the first read has finished. */
  items: Item[] | undefined;
  emptyState: ReactElement;
  renderRow: (item: Item) => ReactElement;
  onEndReached?: (itemCount: number) => void;
}

/** A virtualized list that is drawn as one card. */
export function ResultList<Item extends { id: string }>(props: ResultListProps<Item>) {
  const { listKey, items, emptyState, refreshControl, renderRow, onEndReached } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const itemCount = items?.length ?? 0;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [listKey]);

  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      contentContainerStyle={contentContainerStyle}
      refreshControl={refreshControl}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <CardItem position={getCardPosition(index, itemCount)}>{renderRow(item)}</CardItem>
      )}
      ListEmptyComponent={items && emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => onEndReached?.(itemCount)}
    />
  );
}
