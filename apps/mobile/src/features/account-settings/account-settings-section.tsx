import { router } from 'expo-router';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { SignOutRow } from '../sign-in/sign-out-row';

export function AccountSettingsSection() {
  return (
    <>
      <SectionHeader title="Account" />
      <Card>
        <Row title="Sign-in methods" hasChevron onPress={() => router.push('/settings/sign-in-methods')} />
        <SignOutRow />
        <Row
          title="Delete account"
          color="danger"
          hasChevron
          onPress={() => router.push('/settings/delete-account')}
        />
      </Card>
    </>
  );
}
