import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { spacing, useTheme } from '../../ui/theme';
import { SignInButton } from '../sign-in/sign-in-button';
import { useListIdentitiesQuery } from './identities-api';
import type { LinkOutcome } from './link-flow';
import { useLinkProvider } from './use-link-provider';

const PROVIDERS = ['apple', 'google'] as const;
const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

const OUTCOME_MESSAGES: Record<LinkOutcome, string> = {
  linked: 'Linked. You can now sign in with Apple or Google.',
  identityInUse:
    'That account already has its own planner, so it wasn’t linked. To use it here, sign in with it, export anything you want to keep, delete that planner’s account in Settings, then link it again.',
  providerAlreadyLinked: 'A different account from that provider is already linked to this planner.',
  refused: 'The account wasn’t linked. Please try again.',
};

export function SignInMethodsScreen() {
  const { colors } = useTheme();
  const query = useListIdentitiesQuery(undefined, { refetchOnMountOrArgChange: true });
  const { linkProvider, isPending, outcome } = useLinkProvider();
  const identities = query.data ?? [];
  const isBusy = isPending || query.isFetching;
  const unlinkedProvider = PROVIDERS.find((provider) =>
    identities.every((identity) => identity.provider !== provider),
  );

  return (
    <FormScreen title="Sign-in methods">
      <View style={styles.content}>
        {outcome !== null && (
          <Banner tone={outcome === 'linked' ? 'info' : 'error'} message={OUTCOME_MESSAGES[outcome]} />
        )}
        {query.isError && (
          <Banner
            tone="error"
            message="Your sign-in methods didn’t load."
            action={{ label: 'Retry', onPress: () => void query.refetch() }}
          />
        )}
        <Card>
          {identities.map(({ provider, email }) => (
            <Row key={provider} title={PROVIDER_NAMES[provider]} subtitle={email ?? undefined} />
          ))}
        </Card>
        {isBusy && <ActivityIndicator aria-label="Loading" color={colors.accent} />}
        {!isBusy && query.isSuccess && unlinkedProvider !== undefined && (
          <>
            <Text color="secondaryText">
              Link {PROVIDER_NAMES[unlinkedProvider]} too, and either account opens this same planner.
            </Text>
            <SignInButton provider={unlinkedProvider} onPress={() => void linkProvider(unlinkedProvider)} />
          </>
        )}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, paddingTop: spacing.small },
});
