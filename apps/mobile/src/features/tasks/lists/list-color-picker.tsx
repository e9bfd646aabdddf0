import { LIST_COLORS } from '@planner/core/tasks/lists/list-colors';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, radii, spacing, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

export function ListColorPicker({ value, onChange }: { value: string; onChange: (color: string) => void }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Color" style={styles.group}>
      {LIST_COLORS.map(({ name, color }) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          style={[styles.target, color === value && { borderColor: colors.text }]}
          onPress={() => onChange(color)}
        >
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: spacing.tiny,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, borderRadius: radii.pill },
});
