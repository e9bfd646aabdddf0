import type { ImportPreview } from '@planner/core/import/preview-import';
import { formatCount } from '@planner/core/text/format-count';
import { Stack } from 'expo-router';
import { useMemo } from 'react';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { buildErrorRows, buildItemRows, buildSkippedRows } from './build-report-rows';
import { describeItemCounts, describeOmissionCounts } from './describe-counts';
import { ReportList } from './report-list';
import { StepFooter } from './step-footer';
import { useItemSelection } from './use-item-selection';

interface PreviewStepProps {
  preview: ImportPreview;
  /** Receives `preview` without the items that the user unchecked. */
  onImport: (selection: ImportPreview) => void;
  onChooseAgain: () => void;
}

function buildReport(preview: ImportPreview) {
  const notes = preview.items.filter((item) => item.type === 'note');
  const tasks = preview.items.filter((item) => item.type === 'task');
  const duplicateCount = preview.items.filter((item) => item.isDuplicate).length;
  return {
    title: `Found ${describeItemCounts(notes.length, tasks.length) || 'no notes or tasks'}`,
    subtitle: describeOmissionCounts(duplicateCount, preview),
    rows: [
      ...buildErrorRows(preview),
      ...buildItemRows('Notes', notes),
      ...buildItemRows('Tasks', tasks),
      ...buildSkippedRows(preview),
    ],
    newItemCount: preview.items.length - duplicateCount,
  };
}

export function PreviewStep({ preview, onImport, onChooseAgain }: PreviewStepProps) {
  const { newItemCount, ...report } = useMemo(() => buildReport(preview), [preview]);
  const selection = useItemSelection();
  const selectedCount = newItemCount - selection.excludedIds.size;
  const hasOnlyLists = selectedCount === 0 && preview.lists.length > 0;

  function importSelectedItems(): void {
    onImport({ ...preview, items: preview.items.filter(({ id }) => !selection.excludedIds.has(id)) });
  }

  const footer = (
    <StepFooter>
      {newItemCount > 0 || hasOnlyLists ? (
        <Button
          label={`Import ${hasOnlyLists ? formatCount(preview.lists.length, 'list') : formatCount(selectedCount, 'item')}`}
          isDisabled={selectedCount === 0 && !hasOnlyLists}
          onPress={importSelectedItems}
        />
      ) : (
        <Button label="Choose other files" variant="secondary" onPress={onChooseAgain} />
      )}
    </StepFooter>
  );
  return (
    <Screen footer={footer}>
      <Stack.Screen options={{ title: 'Preview' }} />
      <ReportList {...report} selection={selection} />
    </Screen>
  );
}
