import { StyleSheet, View } from 'react-native';
import type { Action } from './action';
import { Button } from './button';
import { Text } from './text';
import { spacing } from './theme';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Text variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.extraLarge,
    paddingVertical: 2 * spacing.extraLarge,
  },
  text: { textAlign: 'center' },
});
