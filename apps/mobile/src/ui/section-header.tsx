import { StyleSheet, View } from 'react-native';
import type { Action } from './action';
import { Text } from './text';
import { TextButton } from './text-button';
import { MIN_TARGET_SIZE, spacing, type ColorName } from './theme';

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  action?: Action;
}

export function SectionHeader({ title, color = 'secondaryText', action }: SectionHeaderProps) {
  return (
    <View style={[styles.header, !action && styles.headerWithoutAction]}>
      <Text variant="label" color={color} role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.tiny,
    paddingTop: spacing.tiny,
  },
  headerWithoutAction: { paddingTop: spacing.large, paddingBottom: spacing.small },
  title: { flexShrink: 1 },
});
