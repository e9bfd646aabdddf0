import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Platform, View } from 'react-native';
import { IconButton, type IconAction } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';
import { createStyles, MIN_TARGET_SIZE, spacing } from './theme';

interface ComposerProps extends Pick<TextInputProps, 'label' | 'placeholder' | 'autoFocus' | 'ref'> {
  text: string;
  submitLabel: string;
  /** Replaces the submit button while the field is empty. */
  emptyAction?: IconAction;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** The input of a Screen's footer. The keyboard stays open after each submission. */
export function Composer({ text, submitLabel, emptyAction, onSubmit, ...inputProps }: ComposerProps) {
  const styles = useStyles();
  const isEmpty = text.trim() === '';
  return (
    <View style={styles.composer}>
      <TextInput
        {...inputProps}
        // react-native-web has no submitBehavior, and its multiline input submits only by losing focus.
        {...(Platform.OS === 'web' ? { blurOnSubmit: false } : { multiline: true, submitBehavior: 'submit' })}
        value={text}
        enterKeyHint="send"
        style={styles.input}
        onSubmitEditing={onSubmit}
      />
      {isEmpty && emptyAction ? (
        <IconButton {...emptyAction} isFilled />
      ) : (
        <IconButton icon={ArrowUp} label={submitLabel} isFilled isDisabled={isEmpty} onPress={onSubmit} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  input: {
    flex: 1,
    maxHeight: 3 * MIN_TARGET_SIZE,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.medium,
    paddingBottom: spacing.medium,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.background,
  },
}));
