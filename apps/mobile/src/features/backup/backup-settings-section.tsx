import { BACKUP_DIRECTORY_NAME } from '@planner/core/api/backup-endpoints';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { SwitchRow } from '../../ui/switch-row';
import { useOAuth } from '../oauth/use-oauth';
import { useDisconnectBackupMutation } from './backup-api';
import { BackupStatusRow } from './backup-status-row';
import { describeBackupProblem } from './describe-backup-problem';
import { useBackup } from './use-backup';

const TITLE = 'Back up to Google Drive';

export function BackupSettingsSection() {
  const { backup, isUnreachable, refreshBackup } = useBackup();
  const { startOAuth, isStarting } = useOAuth();
  const [disconnectBackup, { isLoading: isDisconnecting }] = useDisconnectBackupMutation();
  const problem = backup && describeBackupProblem(backup);
  const needsReauth = backup?.status === 'needsReauth';
  const connectDrive = () => void startOAuth('googleDrive');
  const disconnectDrive = () => void disconnectBackup().then(refreshBackup);

  return (
    <>
      <SectionHeader title="Backup" />
      <Card>
        {backup === undefined ? (
          <Row
            title={TITLE}
            subtitle={isUnreachable ? 'Can’t reach the server. Tap to try again.' : 'Checking…'}
            onPress={refreshBackup}
          />
        ) : (
          <SwitchRow
            title={TITLE}
            subtitle={`Keeps each note as a file in the folder “${BACKUP_DIRECTORY_NAME}”`}
            isOn={backup !== null}
            isDisabled={isStarting || isDisconnecting}
            onChange={(isOn) => (isOn ? connectDrive() : disconnectDrive())}
          />
        )}
        {backup && <BackupStatusRow backup={backup} />}
        {problem && (
          <Row
            title={problem.title}
            subtitle={problem.remedy}
            color="danger"
            hasChevron={needsReauth}
            onPress={needsReauth ? connectDrive : undefined}
          />
        )}
      </Card>
    </>
  );
}
