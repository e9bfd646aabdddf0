import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme';

export function StepFooter({ children }: PropsWithChildren) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.small, paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
});
