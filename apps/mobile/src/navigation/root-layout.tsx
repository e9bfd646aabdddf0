import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SessionProvider, useSession } from '../account/session-provider';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { useTheme } from '../ui/theme';
import { ToastProvider } from '../ui/toast-provider';

function RootNavigator() {
  const { state, restoreSession } = useSession();
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (state.status === 'failed') {
    return (
      <Screen>
        <EmptyState
          title="Your planner didn’t open"
          message={state.message}
          action={{ label: 'Retry', onPress: () => void restoreSession() }}
        />
      </Screen>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={state.status === 'signedIn'}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={state.status !== 'signedIn'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <StatusBar />
          <ToastProvider>
            <SessionProvider>
              <RootNavigator />
            </SessionProvider>
          </ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
