import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { spacing } from './theme';

/** A row of a Card with a visible label above the input and `errorMessage` below it. */
export function TextField({
  errorMessage,
  style,
  ...props
}: TextInputProps & { errorMessage?: string | null }) {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="secondaryText">
        {props.label}
      </Text>
      <TextInput style={[props.multiline && styles.multilineInput, style]} {...props} />
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.large, paddingTop: spacing.medium },
  multilineInput: { paddingVertical: spacing.medium, textAlignVertical: 'top' },
  error: { paddingBottom: spacing.medium },
});
