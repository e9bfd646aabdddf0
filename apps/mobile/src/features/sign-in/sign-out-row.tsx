import { countUnsentChanges } from '@planner/core/sync/count-unsent-changes';
import { formatCount } from '@planner/core/text/format-count';
import { useSession } from '../../account/session-provider';
import { useAccount } from '../../account/use-account';
import { describeFailure } from '../../store/describe-failure';
import { confirmAction } from '../../ui/confirm-action';
import { Row } from '../../ui/row';
import { useToast } from '../../ui/toast-provider';

function describeSignOut(unsentCount: number): string {
  return unsentCount === 0
    ? 'Your planner is removed from this device and stays in your account.'
    : `Changes to ${formatCount(unsentCount, 'item')} haven’t synced yet. If you sign out now, they are lost.`;
}

export function SignOutRow() {
  const account = useAccount();
  const { signOut } = useSession();
  const showToast = useToast();

  async function confirmSignOut(): Promise<void> {
    try {
      const message = describeSignOut(await countUnsentChanges(account));
      if (await confirmAction({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) {
        await signOut();
      }
    } catch (error) {
      showToast(describeFailure(account.services, error));
    }
  }

  return <Row title="Sign out" color="danger" onPress={() => void confirmSignOut()} />;
}
