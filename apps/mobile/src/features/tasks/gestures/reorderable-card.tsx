import type { ItemMove } from '@planner/core/tasks/move-item';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { MIN_TARGET_SIZE } from '../../../ui/theme';
import type { Drag } from './drag';
import { ReorderableRow } from './reorderable-row';

interface ReorderableCardProps {
  rows: { id: string; label: string; content: ReactNode }[];
  /** The trigger of the mutation that stores the new order. */
  onMove: (move: ItemMove) => Promise<{ error?: unknown }>;
}

export function ReorderableCard({ rows, onMove }: ReorderableCardProps) {
  const drag = useSharedValue<Drag | null>(null);
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const rowHeights = rows.map(({ id }) => heightsById[id] ?? MIN_TARGET_SIZE);

  // A dropped row stays where it was released until the stored order arrives.
  const order = rows.map(({ id }) => id).join();
  useLayoutEffect(() => drag.set(null), [drag, order]);

  async function moveRow(move: ItemMove): Promise<void> {
    const { error } = await onMove(move);
    if (error !== undefined) {
      drag.set(null);
    }
  }

  function storeHeight(id: string, height: number): void {
    setHeightsById((heights) => ({ ...heights, [id]: height }));
  }

  return (
    <View>
      {rows.map(({ id, label, content }, index) => (
        <ReorderableRow
          key={id}
          label={label}
          index={index}
          rowHeights={rowHeights}
          drag={drag}
          onMove={(targetIndex) => void moveRow({ id, targetIndex })}
        >
          <View
            style={styles.content}
            onLayout={({ nativeEvent }) => storeHeight(id, nativeEvent.layout.height)}
          >
            {content}
          </View>
        </ReorderableRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
