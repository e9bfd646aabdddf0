import { commitImport, type ImportSummary } from '@planner/core/import/commit-import';
import type { CollectorOptions } from '@planner/core/import/create-import-collector';
import type { ImportSource, ParsedImport } from '@planner/core/import/parsed-import';
import { previewImport, type ImportPreview } from '@planner/core/import/preview-import';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../account/use-account';
import { describeFailure } from '../../store/describe-failure';
import { useRegion } from '../time/time-hooks';

/** Reads picked files or a connected account. Resolves with null when the user backs out. */
export type ImportLoader = (options: Required<CollectorOptions>) => Promise<ParsedImport | null>;

type ImportState =
  | { status: 'choosing'; errorMessage?: string }
  | { status: 'reading' }
  | { status: 'previewing'; preview: ImportPreview }
  | { status: 'importing'; processedCount: number; totalCount: number }
  | { status: 'finished'; selection: ImportPreview; summary: ImportSummary };

/** The state is local and not in the store, because Redux would freeze and retain up to 100,000 items. */
export function useImportFlow(source: ImportSource) {
  const account = useAccount();
  const { timeZone } = useRegion();
  const [state, setState] = useState<ImportState>({ status: 'choosing' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function createSignal(): AbortSignal {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  async function loadPreview(load: ImportLoader): Promise<void> {
    const signal = createSignal();
    setState({ status: 'reading' });
    try {
      const parsed = await load({ now: account.clock.getNow(), timeZone, signal });
      const preview = parsed === null ? null : await previewImport(account, parsed);
      signal.throwIfAborted();
      setState(preview === null ? { status: 'choosing' } : { status: 'previewing', preview });
    } catch (error) {
      if (!signal.aborted) {
        setState({ status: 'choosing', errorMessage: describeFailure(account.services, error).message });
      }
    }
  }

  async function importSelection(selection: ImportPreview): Promise<void> {
    const totalCount = selection.items.length;
    const onProgress = (processedCount: number) =>
      setState({ status: 'importing', processedCount, totalCount });
    onProgress(0);
    try {
      const summary = await commitImport(account, {
        ...selection,
        source,
        signal: createSignal(),
        onProgress,
      });
      setState({ status: 'finished', selection, summary });
    } catch (error) {
      const { message } = describeFailure(account.services, error);
      setState({
        status: 'choosing',
        errorMessage: `${message} Anything already added won’t be added twice.`,
      });
    }
  }

  /** A cancelled import ends with the summary of what it added. */
  function cancelImport(): void {
    controllerRef.current?.abort();
  }

  function resetFlow(): void {
    cancelImport();
    setState({ status: 'choosing' });
  }

  return { state, loadPreview, importSelection, cancelImport, resetFlow };
}
