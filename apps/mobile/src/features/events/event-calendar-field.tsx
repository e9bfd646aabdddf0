import { FIXED_CALENDAR_MESSAGE } from '@planner/core/calendar/edit-events';
import { router } from 'expo-router';
import { useState } from 'react';
import { ColorDot } from '../../ui/color-dot';
import { MenuSheet } from '../../ui/menu-sheet';
import { Row } from '../../ui/row';
import { useListConnectionsQuery } from '../calendar-accounts/connections-api';
import { PROVIDER_LABELS } from '../calendar-accounts/providers';

interface EventCalendarFieldProps {
  calendarId: string;
  isLocked: boolean;
  onChange: (calendarId: string) => void;
}

export function EventCalendarField({ calendarId, isLocked, onChange }: EventCalendarFieldProps) {
  const { data: connections = [] } = useListConnectionsQuery();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = connections.flatMap(({ provider, accountLabel, calendars }) =>
    calendars
      .filter(({ writable }) => writable)
      .map(({ id, name, color, visible }) => ({
        title: visible ? name : `${name} (hidden)`,
        subtitle: `${PROVIDER_LABELS[provider]} · ${accountLabel}`,
        leading: <ColorDot color={color} />,
        isSelected: id === calendarId,
        onPress: () => onChange(id),
      })),
  );
  const selectedItem = items.find(({ isSelected }) => isSelected);

  if (items.length === 0) {
    return (
      <Row
        title="Connect a calendar"
        subtitle="Events are saved to Google, Outlook or iCloud. Your draft will be kept."
        color="accent"
        hasChevron
        onPress={() => router.push('/settings/calendars')}
      />
    );
  }
  return (
    <>
      <Row
        title="Calendar"
        value={selectedItem?.title ?? 'Choose'}
        subtitle={isLocked ? FIXED_CALENDAR_MESSAGE : undefined}
        trailing={selectedItem?.leading}
        hasChevron={!isLocked}
        onPress={isLocked ? undefined : () => setIsMenuOpen(true)}
      />
      {isMenuOpen && <MenuSheet title="Calendar" items={items} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
