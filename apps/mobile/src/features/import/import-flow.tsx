import { usePreventRemove } from 'expo-router';
import { openPaywall } from '../subscription/open-paywall';
import { useIsReadOnly } from '../subscription/use-subscription';
import { ChooseFilesStep } from './choose-files-step';
import { PreviewStep } from './preview-step';
import { ProgressStep } from './progress-step';
import type { SourceOption } from './source-options';
import { SummaryStep } from './summary-step';
import { useImportFlow } from './use-import-flow';

export function ImportFlow({ option }: { option: SourceOption }) {
  const { state, loadPreview, importSelection, cancelImport, resetFlow } = useImportFlow(option.source);
  const isReadOnly = useIsReadOnly();
  // Going back acts as Cancel, so the user always sees how much was added.
  usePreventRemove(state.status === 'importing', cancelImport);

  switch (state.status) {
    case 'choosing':
      return (
        <ChooseFilesStep
          option={option}
          errorMessage={state.errorMessage}
          onLoad={(load) => (isReadOnly ? openPaywall() : void loadPreview(load))}
        />
      );
    case 'reading':
      return <ProgressStep title={option.name} label="Reading…" onCancel={resetFlow} />;
    case 'previewing':
      return (
        <PreviewStep
          preview={state.preview}
          onImport={(selection) => void importSelection(selection)}
          onChooseAgain={resetFlow}
        />
      );
    case 'importing':
      return <ProgressStep title={option.name} label="Importing…" progress={state} onCancel={cancelImport} />;
    case 'finished':
      return <SummaryStep selection={state.selection} summary={state.summary} />;
  }
}
