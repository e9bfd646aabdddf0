import { describeReminderOffset, REMINDER_OFFSETS_MINUTES } from '@planner/core/reminders/reminder-offsets';
import { useState } from 'react';
import { Card } from '../../ui/card';
import { MenuSheet } from '../../ui/menu-sheet';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { SwitchRow } from '../../ui/switch-row';
import { useGetSettingsQuery, useUpdateSettingsMutation } from '../settings/settings-api';
import { NotificationPermissionRow } from './notification-permission-row';
import { SummaryTimeRow } from './summary-time-row';

export function ReminderSettingsSection() {
  const { data: settings } = useGetSettingsQuery();
  const [updateSettings] = useUpdateSettingsMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (settings === undefined) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Reminders" />
      <Card>
        <NotificationPermissionRow />
        <Row
          title="Default reminder"
          value={describeReminderOffset(settings.defaultReminderMinutes)}
          hasChevron
          onPress={() => setIsMenuOpen(true)}
        />
        <SwitchRow
          title="Morning summary"
          subtitle="Your events and tasks for the day"
          isOn={settings.isMorningSummaryEnabled}
          onChange={(isMorningSummaryEnabled) => void updateSettings({ isMorningSummaryEnabled })}
        />
        {settings.isMorningSummaryEnabled && <SummaryTimeRow />}
        {settings.isMorningSummaryEnabled && (
          <SwitchRow
            title="Also send by email"
            subtitle="To the address you sign in with"
            isOn={settings.isSummaryEmailEnabled}
            onChange={(isSummaryEmailEnabled) => void updateSettings({ isSummaryEmailEnabled })}
          />
        )}
      </Card>
      {isMenuOpen && (
        <MenuSheet
          title="Default reminder"
          items={REMINDER_OFFSETS_MINUTES.map((defaultReminderMinutes) => ({
            title: describeReminderOffset(defaultReminderMinutes),
            isSelected: defaultReminderMinutes === settings.defaultReminderMinutes,
            onPress: () => void updateSettings({ defaultReminderMinutes }),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
