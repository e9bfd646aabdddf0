import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Action } from './action';
import { Text } from './text';
import { MIN_TARGET_SIZE, radii, spacing, useTheme } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSurface', foreground: 'accent' },
  destructive: { background: 'dangerSurface', foreground: 'danger' },
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  onPress,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, { backgroundColor: colors[background] }]}
      onPress={onPress}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      <Text variant="headline" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE + spacing.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.extraLarge,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
