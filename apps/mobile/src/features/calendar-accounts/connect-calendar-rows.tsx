import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { useListConnectionsQuery } from './connections-api';
import { PROVIDER_LABELS, PROVIDERS } from './providers';
import { useConnectCalendar } from './use-connect-calendar';

/** A card with a row for each provider, which also names the accounts that are already connected. */
export function ConnectCalendarRows() {
  const { data: connections = [] } = useListConnectionsQuery();
  const { connectCalendar } = useConnectCalendar();
  return (
    <Card>
      {PROVIDERS.map((provider) => {
        const label = PROVIDER_LABELS[provider];
        const accountLabels = connections
          .filter((connection) => connection.provider === provider)
          .map(({ accountLabel }) => accountLabel);
        const isConnected = accountLabels.length > 0;
        return (
          <Row
            key={provider}
            icon={isConnected ? CircleCheck : Plus}
            color="accent"
            title={isConnected ? `Add another ${label} account` : `Connect ${label}`}
            subtitle={isConnected ? `Connected: ${accountLabels.join(', ')}` : undefined}
            onPress={() => connectCalendar(provider)}
          />
        );
      })}
    </Card>
  );
}
