import { StyleSheet } from 'react-native';
import type { Action } from './action';
import { Text } from './text';
import { MIN_TARGET_SIZE, spacing, type ColorName } from './theme';
import { Touchable } from './touchable';

export function TextButton({ label, color = 'accent', onPress }: Action & { color?: ColorName }) {
  return (
    <Touchable style={styles.button} onPress={onPress}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
  },
});
