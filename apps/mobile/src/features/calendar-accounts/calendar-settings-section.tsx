import { router } from 'expo-router';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { useListConnectionsQuery } from './connections-api';
import { PROVIDER_LABELS } from './providers';

export function CalendarSettingsSection() {
  const { data: connections = [] } = useListConnectionsQuery();
  const providerLabels = new Set(connections.map(({ provider }) => PROVIDER_LABELS[provider]));
  const hasProblem = connections.some(({ status }) => status !== 'ok');
  return (
    <>
      <SectionHeader title="Calendars" />
      <Card>
        <Row
          title="Calendar accounts"
          value={[...providerLabels].join(', ') || 'None'}
          subtitle={hasProblem ? 'An account needs attention' : undefined}
          hasChevron
          onPress={() => router.push('/settings/calendars')}
        />
      </Card>
    </>
  );
}
