import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../account/session-provider';
import { useServices } from '../../platform/use-services';
import { describeFailure } from '../../store/describe-failure';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirmAction } from '../../ui/confirm-action';
import { FormScreen } from '../../ui/form-screen';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useToast } from '../../ui/toast-provider';
import { ExportRow } from '../export/export-row';

const CONFIRMATION = {
  title: 'Delete your account?',
  message: 'Your notes, tasks and logs are deleted for good. This can’t be undone.',
  confirmLabel: 'Delete',
};

export function DeleteAccountScreen() {
  const services = useServices();
  const { deleteAccount } = useSession();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    if (!(await confirmAction(CONFIRMATION))) {
      return;
    }
    setIsDeleting(true);
    try {
      await deleteAccount();
    } catch (error) {
      showToast(describeFailure(services, error));
    } finally {
      setIsDeleting(false);
    }
  }

  return (
    <FormScreen title="Delete account">
      <View style={styles.introduction}>
        <Text>
          This permanently deletes your notes, tasks and logs from our servers and this device. Your other
          devices are signed out and offer to remove their copy.
        </Text>
        <Card>
          <ExportRow />
        </Card>
      </View>
      <SectionHeader title="Still yours to manage" />
      <Card>
        <Row
          title="Your subscription"
          subtitle="It keeps renewing until you cancel it in the App Store or Google Play."
        />
        <Row title="Backups in your own drive" subtitle="The files stay there until you delete them." />
        <Row title="Your calendars" subtitle="We disconnect from them. Their events don’t change." />
      </Card>
      <View style={styles.action}>
        <Button
          label="Delete my account"
          variant="destructive"
          isLoading={isDeleting}
          onPress={() => void confirmDeletion()}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.large, paddingTop: spacing.small },
  action: { paddingTop: spacing.extraLarge },
});
