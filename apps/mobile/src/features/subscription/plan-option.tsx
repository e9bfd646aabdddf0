import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createStyles, radii, spacing, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface PlanOptionProps {
  title: string;
  price: string;
  /** Shown when it is above zero. */
  savingsPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ title, price, savingsPercent, isSelected, onPress }: PlanOptionProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Icon aria-hidden size={22} color={isSelected ? colors.accent : colors.outline} />
      <View style={styles.content}>
        <View>
          <Text variant="headline">{title}</Text>
          {savingsPercent > 0 && (
            <Text variant="caption" color="accent">
              Save {savingsPercent}%
            </Text>
          )}
        </View>
        <Text variant="headline">{price}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
}));
