import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { createStyles, radii, spacing } from './theme';

interface SheetProps {
  title: string;
  /** Called by the Close button, a tap outside the sheet, Android's Back and Escape. */
  onClose: () => void;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  // A Modal would cover a screen that opens above its own, such as the paywall.
  const isFocused = useIsFocused();
  return (
    // Without an animation, iOS can present the next sheet or alert as soon as this one is unmounted.
    <Modal
      aria-label={title}
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
          onPress={onClose}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <SafeAreaView edges={['top']} style={styles.topMargin} />
          <SafeAreaView edges={['bottom']} style={styles.sheet} onAccessibilityEscape={onClose}>
            <View style={styles.header}>
              <Text variant="title" role="heading" aria-level={2} numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" color="secondaryText" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  topMargin: { paddingTop: spacing.extraLarge, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.small,
    paddingLeft: spacing.large + spacing.tiny,
  },
  title: { flex: 1 },
  content: { gap: spacing.medium, paddingHorizontal: spacing.large, paddingBottom: spacing.large },
}));
