import { router, useSegments, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useServices } from '../../platform/use-services';
import type { Action } from '../../ui/action';
import { EmptyState } from '../../ui/empty-state';
import { useTheme } from '../../ui/theme';

/** It does not use Screen, whose providers are unmounted when the root layout has failed. */
function ErrorView({ error, action }: { error: Error; action: Action }) {
  const { reportError } = useServices();
  const { colors } = useTheme();
  useEffect(() => {
    reportError(error);
  }, [error, reportError]);
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState title="Something went wrong" message="Your notes and tasks are safe." action={action} />
    </ScrollView>
  );
}

/** Replaces the whole app when a layout throws. Retrying opens the account again. */
export function AppErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return <ErrorView error={error} action={{ label: 'Try again', onPress: () => void retry() }} />;
}

/** Replaces one screen that throws. Navigation, sync and reminders keep running. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const isTab = useSegments().some((segment) => segment === '(tabs)');
  // A tab stays mounted, so only a retry renders it again. Any other screen is closed.
  const action = isTab
    ? { label: 'Try again', onPress: () => void retry() }
    : { label: 'Back to Today', onPress: () => router.dismissTo('/') };
  return <ErrorView error={error} action={action} />;
}
