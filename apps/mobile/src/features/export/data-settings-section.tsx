import { router } from 'expo-router';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { ExportRow } from './export-row';

export function DataSettingsSection() {
  return (
    <>
      <SectionHeader title="Your data" />
      <Card>
        <Row
          title="Import"
          subtitle="Notes and tasks from other apps"
          hasChevron
          onPress={() => router.push('/import')}
        />
        <ExportRow />
      </Card>
    </>
  );
}
