import { STORE_LABELS } from '@planner/core/subscriptions/describe-subscription';
import type { StoreName } from '@planner/core/subscriptions/subscription';
import { Row } from '../../ui/row';
import { useOpenManagementPageMutation } from './subscription-api';

export function ManageRow({ store }: { store: StoreName }) {
  const [openManagementPage] = useOpenManagementPageMutation();
  return (
    <Row
      title="Manage subscription"
      subtitle={`Change or cancel it in ${STORE_LABELS[store]}.`}
      color="accent"
      onPress={() => void openManagementPage(store)}
    />
  );
}
