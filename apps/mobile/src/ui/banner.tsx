import { StyleSheet, View } from 'react-native';
import type { Action } from './action';
import { Text } from './text';
import { TextButton } from './text-button';
import { radii, spacing, useTheme } from './theme';

interface BannerProps {
  message: string;
  tone?: 'info' | 'error';
  action?: Action;
}

/** A message that stays until its cause is resolved. */
export function Banner({ message, tone = 'info', action }: BannerProps) {
  const { colors } = useTheme();
  const isError = tone === 'error';
  return (
    <View style={[styles.banner, { backgroundColor: isError ? colors.dangerSurface : colors.accentSurface }]}>
      <Text role="alert" aria-live="polite" variant="detail" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={isError ? 'danger' : 'accent'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.medium },
});
