import { isPaid } from '@planner/core/subscriptions/subscription';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/use-services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { BenefitList } from './benefit-list';
import { LegalLinks } from './legal-links';
import { ManageRow } from './manage-row';
import { PlanPicker } from './plan-picker';
import { RestoreRow } from './restore-row';
import { useStartTrialMutation } from './subscription-api';
import { useSubscription, useSubscriptionStatus } from './use-subscription';

function closePaywall(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

function PaywallAction() {
  const { purchaseStore } = useServices();
  const subscription = useSubscription();
  const [startTrial, { isLoading }] = useStartTrialMutation();

  async function acceptTrial(): Promise<void> {
    const { error } = await startTrial();
    if (error === undefined) {
      router.dismissTo('/');
    }
  }

  if (subscription?.state === 'none') {
    return <Button label="Start free trial" isLoading={isLoading} onPress={() => void acceptTrial()} />;
  }
  if (isPaid(subscription)) {
    return <Button label="Done" onPress={closePaywall} />;
  }
  if (purchaseStore !== null) {
    return <PlanPicker store={purchaseStore.name} />;
  }
  return (
    <Card>
      <Row
        title="Subscribe on your phone"
        subtitle="Sign in to the iPhone or Android app with this account and choose the monthly or yearly plan in Settings. It works here right away."
      />
    </Card>
  );
}

export function PaywallScreen() {
  const { purchaseStore } = useServices();
  const subscription = useSubscription();
  const { title, detail } = useSubscriptionStatus();
  return (
    <FormScreen title="Subscription">
      <View style={styles.content}>
        <View aria-live="polite" style={styles.status}>
          <Text variant="largeTitle" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text color="secondaryText">{detail}</Text>
        </View>
        <BenefitList />
        <PaywallAction />
        <View>
          <Card>
            {subscription?.store && <ManageRow store={subscription.store} />}
            {purchaseStore && <RestoreRow />}
          </Card>
          <LegalLinks />
        </View>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, paddingTop: spacing.large },
  status: { gap: spacing.small },
});
