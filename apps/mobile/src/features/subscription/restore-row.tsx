import { ActivityIndicator } from 'react-native';
import { Row } from '../../ui/row';
import { useTheme } from '../../ui/theme';
import { useToast } from '../../ui/toast-provider';
import { useRestorePurchasesMutation } from './subscription-api';

export function RestoreRow() {
  const { colors } = useTheme();
  const showToast = useToast();
  const [restorePurchases, { isLoading }] = useRestorePurchasesMutation();

  async function restoreSubscription(): Promise<void> {
    const { data: isSubscribed } = await restorePurchases();
    if (isSubscribed !== undefined) {
      showToast({
        message: isSubscribed ? 'Subscription restored' : 'This store account has no active subscription.',
      });
    }
  }

  return isLoading ? (
    <Row title="Restoring…" trailing={<ActivityIndicator aria-hidden color={colors.accent} />} />
  ) : (
    <Row title="Restore purchase" color="accent" onPress={() => void restoreSubscription()} />
  );
}
