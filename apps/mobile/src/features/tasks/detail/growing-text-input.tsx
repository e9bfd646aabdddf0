import { Platform, StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from '../../../ui/text-input';
import { spacing } from '../../../ui/theme';
import { useIsReadOnly } from '../../subscription/use-subscription';

/** A multiline input that is as tall as its text. It takes no text that a read-only account could not save. */
export function GrowingTextInput({ style, ...props }: TextInputProps) {
  const isReadOnly = useIsReadOnly();
  return (
    <TextInput
      multiline
      readOnly={isReadOnly}
      scrollEnabled={false}
      style={[styles.input, style]}
      {...props}
    />
  );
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
