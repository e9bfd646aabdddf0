import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './action';
import { Text } from './text';
import { MIN_TARGET_SIZE, radii, spacing, useTheme } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  plain: { background: 'surface', foreground: 'text' },
  tinted: { background: 'accentSurface', foreground: 'accent' },
  selected: { background: 'accent', foreground: 'onAccent' },
} as const;

interface ChipProps extends Action {
  variant?: 'plain' | 'tinted';
  /** When given, the chip is one option of a choice and has the radio role. */
  isSelected?: boolean;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  variant = 'plain',
  isSelected,
  leading,
  trailingIcon: Icon,
  accessibilityLabel,
  onPress,
}: ChipProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[isSelected ? 'selected' : variant];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {leading}
        <Text variant="detail" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {Icon && <Icon aria-hidden size={14} color={colors[foreground]} style={styles.icon} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
    paddingVertical: spacing.tiny,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontWeight: '500' },
  icon: { flexShrink: 0 },
});
