import { View } from 'react-native';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE, radii, spacing } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant={isSelected ? 'label' : 'detail'}>{option.label}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.small + spacing.tiny,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: spacing.tiny },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.small,
  },
  selectedSegment: { backgroundColor: colors.surface },
}));
