import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSession } from '../../account/session-provider';
import { Banner } from '../../ui/banner';
import { Logo } from '../../ui/logo';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing, useTheme } from '../../ui/theme';
import { OrphanedCopyCard } from '../account-settings/orphaned-copy-card';
import { SignInButton } from './sign-in-button';
import { useSignIn } from './use-sign-in';

export function SignInScreen() {
  const { colors } = useTheme();
  const { state, orphanedAccountId } = useSession();
  const { startSignIn, isPending, errorMessage } = useSignIn();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Logo size={72} />
          <Text variant="largeTitle" role="heading">
            Your whole day, on one page
          </Text>
          <Text color="secondaryText">
            Calendars, tasks, notes and a timed log. It works offline, with no ads and no AI.
          </Text>
        </View>
        {orphanedAccountId !== undefined && <OrphanedCopyCard accountId={orphanedAccountId} />}
        {state.status === 'deleted' && errorMessage === null && (
          <Banner message="Your account was deleted." />
        )}
        {state.status === 'expired' && orphanedAccountId === undefined && errorMessage === null && (
          <Banner message="Please sign in again. Your changes are safe on this device." />
        )}
        {errorMessage !== null && (
          <Banner
            tone="error"
            message={errorMessage}
            action={{ label: 'Retry', onPress: () => void startSignIn() }}
          />
        )}
        <View style={styles.buttons}>
          {isPending ? (
            <ActivityIndicator aria-label="Signing in" color={colors.accent} />
          ) : (
            <>
              <SignInButton provider="apple" onPress={() => void startSignIn('apple')} />
              <SignInButton provider="google" onPress={() => void startSignIn('google')} />
            </>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: spacing.extraLarge,
    gap: spacing.large,
  },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.large },
  buttons: { minHeight: 112, justifyContent: 'center', gap: spacing.medium },
});
