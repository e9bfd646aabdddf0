import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { createStyles, MAX_CONTENT_WIDTH } from './theme';
import { ToastHost } from './toast-host';

interface ScreenProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Uses the whole width of a wide window. */
  isWide?: boolean;
}

/** The frame of every screen. It handles safe areas, the keyboard, wide windows and toasts. */
export function Screen({ footer, isWide, children }: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  // Native tabs keep every tab mounted.
  const isFocused = useIsFocused();
  const columnStyle = !isWide && styles.column;
  return (
    // A provider measures its own frame, so an edge that a header or tab bar already covers has no inset.
    <SafeAreaProvider>
      <SafeAreaView edges={['bottom']} style={[styles.frame, Boolean(footer) && styles.frameWithFooter]}>
        <KeyboardAvoidingView
          aria-hidden={!isFocused}
          behavior="padding"
          automaticOffset
          style={styles.content}
        >
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
            <View style={[styles.content, columnStyle]}>
              {children}
              <ToastHost />
            </View>
            {footer ? (
              <View style={styles.footer}>
                <View style={columnStyle}>{footer}</View>
              </View>
            ) : null}
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  frameWithFooter: { backgroundColor: colors.surface },
  content: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
