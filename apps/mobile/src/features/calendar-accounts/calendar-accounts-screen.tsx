import { FormScreen } from '../../ui/form-screen';
import { SectionHeader } from '../../ui/section-header';
import { ConnectCalendarRows } from './connect-calendar-rows';
import { ConnectionSection } from './connection-section';
import { useListConnectionsQuery } from './connections-api';

export function CalendarAccountsScreen() {
  const { data: connections = [] } = useListConnectionsQuery();
  return (
    <FormScreen title="Calendar accounts">
      {connections.map((connection) => (
        <ConnectionSection key={connection.id} connection={connection} />
      ))}
      <SectionHeader title="Add an account" />
      <ConnectCalendarRows />
    </FormScreen>
  );
}
