import type { ComponentProps } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { createStyles, MIN_TARGET_SIZE, typography, useTheme } from './theme';

export type TextInputProps = ComponentProps<typeof NativeTextInput> & { label: string };

/** A themed input without a visible label or background. `label` is read by screen readers. */
export function TextInput({ label, style, ...props }: TextInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: { minHeight: MIN_TARGET_SIZE, minWidth: 0, fontSize: typography.body.fontSize, color: colors.text },
}));
