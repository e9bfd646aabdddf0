import { router } from 'expo-router';
import { useSession } from '../../account/session-provider';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { AccountSettingsSection } from '../account-settings/account-settings-section';
import { OrphanedCopyCard } from '../account-settings/orphaned-copy-card';
import { BackupSettingsSection } from '../backup/backup-settings-section';
import { CalendarSettingsSection } from '../calendar-accounts/calendar-settings-section';
import { DataSettingsSection } from '../export/data-settings-section';
import { ReminderSettingsSection } from '../reminders/reminder-settings-section';
import { LegalLinks } from '../subscription/legal-links';
import { SubscriptionSettingsSection } from '../subscription/subscription-settings-section';
import { SyncRow } from '../sync/sync-row';
import { useRegion } from '../time/time-hooks';
import { formatTimeZone } from './search-time-zones';

export function SettingsScreen() {
  const { timeZone } = useRegion();
  const { orphanedAccountId } = useSession();
  return (
    <FormScreen title="Settings">
      {orphanedAccountId !== undefined && <OrphanedCopyCard accountId={orphanedAccountId} />}
      <SubscriptionSettingsSection />
      <CalendarSettingsSection />
      <ReminderSettingsSection />
      <SectionHeader title="General" />
      <Card>
        <Row
          title="Time zone"
          value={formatTimeZone(timeZone)}
          hasChevron
          onPress={() => router.push('/settings/time-zone')}
        />
        <SyncRow />
      </Card>
      <BackupSettingsSection />
      <DataSettingsSection />
      <AccountSettingsSection />
      <LegalLinks />
    </FormScreen>
  );
}
