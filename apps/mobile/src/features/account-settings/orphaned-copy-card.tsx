import { useState } from 'react';
import { useSession } from '../../account/session-provider';
import { useServices } from '../../platform/use-services';
import { describeFailure } from '../../store/describe-failure';
import { Card } from '../../ui/card';
import { confirmAction } from '../../ui/confirm-action';
import { Row } from '../../ui/row';
import { useToast } from '../../ui/toast-provider';
import { exportLocalCopy } from './local-copies';

const CONFIRMATION = {
  title: 'Remove the old planner?',
  message: 'This may be its only copy. This can’t be undone.',
  confirmLabel: 'Remove',
};

/** Lets the user export or remove the local copy of an account that the server does not know. */
export function OrphanedCopyCard({ accountId }: { accountId: string }) {
  const services = useServices();
  const { deleteOrphanedCopy } = useSession();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);
  const showFailure = (error: unknown) => showToast(describeFailure(services, error));

  async function exportCopy(): Promise<void> {
    setIsExporting(true);
    await exportLocalCopy(services, accountId).catch(showFailure);
    setIsExporting(false);
  }

  async function confirmRemoval(): Promise<void> {
    if (await confirmAction(CONFIRMATION)) {
      await deleteOrphanedCopy(accountId).catch(showFailure);
    }
  }

  return (
    <Card>
      <Row
        title="Your previous account no longer exists"
        subtitle="Its planner is still on this device. To keep it, export it and import the file into a new account."
      />
      {isExporting && <Row title="Preparing your export…" />}
      {!isExporting && (
        <Row title="Export the old planner" color="accent" onPress={() => void exportCopy()} />
      )}
      {!isExporting && (
        <Row title="Remove it from this device" color="danger" onPress={() => void confirmRemoval()} />
      )}
    </Card>
  );
}
