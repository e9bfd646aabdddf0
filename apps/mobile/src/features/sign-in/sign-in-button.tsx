import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { Text } from '../../ui/text';
import { createStyles, spacing, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ProviderLogo } from './provider-logo';

const BUTTON_HEIGHT = 50;
const LABELS = { apple: 'Continue with Apple', google: 'Continue with Google' };

interface SignInButtonProps {
  provider: AuthProvider;
  onPress: () => void;
}

export function SignInButton({ provider, onPress }: SignInButtonProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const isApple = provider === 'apple';
  if (isApple && Platform.OS === 'ios') {
    return (
      <AppleAuthenticationButton
        accessible
        role="button"
        accessibilityLabel={LABELS.apple}
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
        cornerRadius={BUTTON_HEIGHT / 2}
        style={styles.nativeButton}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable style={[styles.button, isApple && styles.appleButton]} onPress={onPress}>
      <ProviderLogo provider={provider} color={colors.background} />
      <Text variant="headline" color={isApple ? 'background' : 'text'} style={styles.label}>
        {LABELS[provider]}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  nativeButton: { height: BUTTON_HEIGHT },
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.large,
    flexDirection: 'row',
    gap: spacing.medium,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  appleButton: { backgroundColor: colors.text, borderColor: colors.text },
}));
