import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { View } from 'react-native';
import type { Action } from './action';
import { Text } from './text';
import { TextButton } from './text-button';
import { createStyles, radii, spacing } from './theme';
import { CurrentToastContext, useToast } from './toast-provider';

/** Draws the current toast at the bottom of its parent while the screen is focused. */
export function ToastHost() {
  const styles = useStyles();
  const toast = use(CurrentToastContext);
  const showToast = useToast();
  const isFocused = useIsFocused();
  if (toast === null || !isFocused) {
    return null;
  }

  function runAction(action: Action): void {
    showToast(null);
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <Text role="alert" variant="detail" color="onToast" style={styles.message}>
        {toast.message}
      </Text>
      {toast.actions?.map((action) => (
        <TextButton
          key={action.label}
          label={action.label}
          color="toastAccent"
          onPress={() => runAction(action)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.large,
    right: spacing.large,
    bottom: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.small,
    paddingHorizontal: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: spacing.large },
}));
