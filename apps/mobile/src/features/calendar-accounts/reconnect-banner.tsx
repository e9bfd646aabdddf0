import { Banner } from '../../ui/banner';
import { useListConnectionsQuery } from './connections-api';
import { PROVIDER_LABELS } from './providers';
import { useConnectCalendar } from './use-connect-calendar';

/** Asks the user to reconnect the first account whose access was revoked. */
export function ReconnectBanner() {
  const { data: connections } = useListConnectionsQuery();
  const { reconnectCalendar } = useConnectCalendar();
  const connection = connections?.find(({ status }) => status === 'needsReauth');
  if (connection === undefined) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={`${PROVIDER_LABELS[connection.provider]} (${connection.accountLabel}) has stopped updating.`}
      action={{ label: 'Reconnect', onPress: () => reconnectCalendar(connection) }}
    />
  );
}
