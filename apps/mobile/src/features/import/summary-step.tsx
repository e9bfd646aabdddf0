import type { ImportSummary } from '@planner/core/import/commit-import';
import type { ImportPreview } from '@planner/core/import/preview-import';
import { router, Stack } from 'expo-router';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { buildErrorRows, buildItemRows, buildSkippedRows } from './build-report-rows';
import { describeItemCounts, describeOmissionCounts } from './describe-counts';
import { ReportList } from './report-list';
import { StepFooter } from './step-footer';

export function SummaryStep({ selection, summary }: { selection: ImportPreview; summary: ImportSummary }) {
  const { addedNoteCount, addedTaskCount, duplicateCount, incompleteItems, isCancelled } = summary;

  const footer = (
    <StepFooter>
      <Button
        label="Done"
        onPress={() => router.dismissTo(addedTaskCount > addedNoteCount ? '/tasks' : '/notes')}
      />
    </StepFooter>
  );
  return (
    <Screen footer={footer}>
      <Stack.Screen options={{ title: isCancelled ? 'Import cancelled' : 'Import finished' }} />
      <ReportList
        title={`Added ${describeItemCounts(addedNoteCount, addedTaskCount) || 'no notes or tasks'}`}
        subtitle={
          isCancelled
            ? 'Import again to add the rest. Nothing is added twice.'
            : describeOmissionCounts(duplicateCount, selection)
        }
        rows={[
          ...buildErrorRows(selection),
          ...buildSkippedRows(selection),
          ...buildItemRows('Added in part', incompleteItems),
        ]}
      />
    </Screen>
  );
}
