import { Platform, StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from '../../../ui/text-input';
import { spacing } from '../../../ui/theme';

/** A multiline input that is as tall as its text. */
export function GrowingTextInput({ style, ...props }: TextInputProps) {
  return <TextInput multiline scrollEnabled={false} style={[styles.input, style]} {...props} />;
}

const styles = StyleSheet.create({
  input: {
    paddingTop: spacing.medium,
    paddingBottom: spacing.medium,
    paddingHorizontal: 0,
    textAlignVertical: 'top',
    // A native input grows by itself; a textarea needs this CSS property.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
