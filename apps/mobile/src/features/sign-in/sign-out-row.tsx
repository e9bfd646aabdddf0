import { countUnsentChanges } from '@planner/core/sync/count-unsent-changes';
import { formatCount } from '@planner/core/text/format-count';
import type { Account } from '../../account/open-account';
import { useSession } from '../../account/session-provider';
import { useAccount } from '../../account/use-account';
import { describeFailure } from '../../store/describe-failure';
import { confirmAction } from '../../ui/confirm-action';
import { Row } from '../../ui/row';
import { useToast } from '../../ui/toast-provider';
import { listDrafts } from '../drafts/create-draft-store';

const MAX_EXCERPT_LENGTH = 60;

async function describeSignOut(account: Account): Promise<string> {
  const unsentCount = await countUnsentChanges(account);
  if (unsentCount > 0) {
    return `Changes to ${formatCount(unsentCount, 'item')} haven’t synced yet. If you sign out now, they are lost.`;
  }
  const [draft] = await listDrafts(account);
  if (draft !== undefined) {
    const excerpt = [...draft].slice(0, MAX_EXCERPT_LENGTH).join('');
    return `You started typing “${excerpt}” but haven’t added it. If you sign out now, it is lost.`;
  }
  return 'Your planner is removed from this device and stays in your account.';
}

export function SignOutRow() {
  const account = useAccount();
  const { signOut } = useSession();
  const showToast = useToast();

  async function confirmSignOut(): Promise<void> {
    try {
      const message = await describeSignOut(account);
      if (await confirmAction({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) {
        await signOut();
      }
    } catch (error) {
      showToast(describeFailure(account.services, error));
    }
  }

  return <Row title="Sign out" color="danger" onPress={() => void confirmSignOut()} />;
}
