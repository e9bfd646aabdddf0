import type { PropsWithChildren } from 'react';
import { Children, isValidElement } from 'react';
import { View } from 'react-native';
import { CardItem, getCardPosition } from './card-item';

/** A rounded group with a separator between its direct children. */
export function Card({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardItem key={row.key} position={getCardPosition(index, rows.length)}>
          {row}
        </CardItem>
      ))}
    </View>
  );
}
