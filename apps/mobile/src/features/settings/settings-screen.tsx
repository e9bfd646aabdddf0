import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { SectionHeader } from '../../ui/section-header';
import { SignOutRow } from '../sign-in/sign-out-row';

export function SettingsScreen() {
  return (
    <FormScreen title="Settings">
      <SectionHeader title="Account" />
      <Card>
        <SignOutRow />
      </Card>
    </FormScreen>
  );
}
