import { useServices } from '../../platform/use-services';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { ManageRow } from './manage-row';
import { openPaywall } from './open-paywall';
import { RestoreRow } from './restore-row';
import { useSubscription, useSubscriptionStatus } from './use-subscription';

export function SubscriptionSettingsSection() {
  const { purchaseStore } = useServices();
  const subscription = useSubscription();
  const { title, detail } = useSubscriptionStatus();
  return (
    <>
      <SectionHeader title="Subscription" />
      <Card>
        <Row title={title} subtitle={detail} hasChevron onPress={openPaywall} />
        {subscription?.store && <ManageRow store={subscription.store} />}
        {purchaseStore && <RestoreRow />}
      </Card>
    </>
  );
}
