import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, radii } from './theme';

export type CardPosition = 'only' | 'first' | 'middle' | 'last';

export function getCardPosition(index: number, rowCount: number): CardPosition {
  if (index === 0) {
    return rowCount === 1 ? 'only' : 'first';
  }
  return index === rowCount - 1 ? 'last' : 'middle';
}

/** One row of a card. A virtualized list renders these directly, since it cannot wrap its rows in a Card. */
export function CardItem({ position, children }: PropsWithChildren<{ position: CardPosition }>) {
  const styles = useStyles();
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  return (
    <View style={[styles.item, isFirst ? styles.first : styles.separator, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}));
