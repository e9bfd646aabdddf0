import type { ConnectionWithCalendars } from '@planner/core/calendar/list-connections';
import { Card } from '../../ui/card';
import { ColorDot } from '../../ui/color-dot';
import { confirmAction } from '../../ui/confirm-action';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { SwitchRow } from '../../ui/switch-row';
import { useRemoveConnectionMutation, useSetCalendarVisibilityMutation } from './connections-api';
import { PROVIDER_LABELS } from './providers';
import { useConnectCalendar } from './use-connect-calendar';

export function ConnectionSection({ connection }: { connection: ConnectionWithCalendars }) {
  const { reconnectCalendar } = useConnectCalendar();
  const [setCalendarVisibility] = useSetCalendarVisibilityMutation();
  const [removeConnection, { isLoading: isRemoving }] = useRemoveConnectionMutation();
  const providerLabel = PROVIDER_LABELS[connection.provider];

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove this ${providerLabel} account?`,
      message: `Its events stay in ${providerLabel}, and your notes about them stay here.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await removeConnection(connection);
    }
  }

  return (
    <>
      <SectionHeader title={`${providerLabel} · ${connection.accountLabel}`} />
      <Card>
        {connection.status === 'needsReauth' && (
          <Row
            title="Reconnect"
            subtitle="Access has ended, so these calendars aren’t updating."
            color="accent"
            onPress={() => reconnectCalendar(connection)}
          />
        )}
        {connection.status === 'error' && (
          <Row title="Some events may be out of date" subtitle="We’ll keep trying." color="warning" />
        )}
        {connection.calendars.length === 0 && (
          <Row
            title={connection.isDevice ? 'No other iCloud calendars on this device' : 'No calendars'}
            color="secondaryText"
          />
        )}
        {connection.calendars.map(({ id, name, color, visible, writable }) => (
          <SwitchRow
            key={id}
            title={name}
            subtitle={writable ? undefined : 'Read-only'}
            leading={<ColorDot color={color} />}
            isOn={visible}
            onChange={(isOn) => void setCalendarVisibility({ id, visible: isOn })}
          />
        ))}
        {isRemoving ? (
          <Row title="Removing…" color="secondaryText" />
        ) : (
          <Row title="Remove account" color="danger" onPress={() => void confirmRemoval()} />
        )}
      </Card>
    </>
  );
}
