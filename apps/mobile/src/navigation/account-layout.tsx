import { Stack } from 'expo-router';
import { Provider } from 'react-redux';
import { useSession } from '../account/session-provider';
import { AccountContext } from '../account/use-account';
import { useRejectionToasts } from '../features/events/use-rejection-toasts';
import { useNotificationResponses } from '../features/reminders/use-notification-responses';
import { KeyboardShortcuts } from '../features/shortcuts/keyboard-shortcuts';
import { useFailureToasts } from '../store/use-failure-toasts';
import { spacing } from '../ui/theme';

const SCREEN_OPTIONS = {
  title: '',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // Only the web header reads this; native headers have their own margins.
  headerRightContainerStyle: { paddingRight: spacing.small },
} as const;

function AccountNavigator() {
  useFailureToasts();
  useRejectionToasts();
  useNotificationResponses();
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}

/** Wraps every screen that needs a signed-in account. */
export function AccountLayout() {
  const { state } = useSession();
  if (state.status !== 'signedIn') {
    return null;
  }
  return (
    <AccountContext key={state.account.session.accountId} value={state.account}>
      <Provider store={state.store}>
        <AccountNavigator />
        <KeyboardShortcuts />
      </Provider>
    </AccountContext>
  );
}
