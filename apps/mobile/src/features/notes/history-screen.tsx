import { removeLineIds } from '@planner/core/notes/markdown/line-id';
import type { NoteVersionSummary } from '@planner/core/notes/note-versions';
import { formatCount } from '@planner/core/text/format-count';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { FormScreen } from '../../ui/form-screen';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast-provider';
import {
  useFindVersionBodyQuery,
  useListNoteVersionsQuery,
  useRestoreNoteVersionMutation,
} from './notes-api';
import { useFormatInstant } from './use-format-instant';

// One native text view cannot draw a text of any length.
const MAX_PREVIEW_LENGTH = 10_000;

interface VersionSheetProps {
  noteId: string;
  version: NoteVersionSummary;
  onClose: () => void;
}

function VersionSheet({ noteId, version, onClose }: VersionSheetProps) {
  const formatInstant = useFormatInstant();
  const showToast = useToast();
  const { data: body = null } = useFindVersionBodyQuery(version.id);
  const [restoreNoteVersion] = useRestoreNoteVersionMutation();

  async function restoreVersion(text: string): Promise<void> {
    onClose();
    const { error } = await restoreNoteVersion({ noteId, text });
    if (error === undefined) {
      router.back();
      showToast({ message: 'Version restored. The text it replaced is in the history.' });
    }
  }

  return (
    <Sheet title={formatInstant(version.editedAt)} onClose={onClose}>
      {body !== null && (
        <>
          <Button label="Restore this version" onPress={() => void restoreVersion(body)} />
          <Text selectable>
            {removeLineIds(body.slice(0, MAX_PREVIEW_LENGTH))}
            {body.length > MAX_PREVIEW_LENGTH && '…'}
          </Text>
        </>
      )}
    </Sheet>
  );
}

export function HistoryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatInstant = useFormatInstant();
  const { data: versions } = useListNoteVersionsQuery(id);
  const [selectedVersion, setSelectedVersion] = useState<NoteVersionSummary | null>(null);
  return (
    <FormScreen title="Version history">
      {versions?.length === 0 && (
        <EmptyState
          title="No earlier versions"
          message="As this note changes, this device keeps a version every few minutes."
        />
      )}
      <Card>
        {versions?.map((version) => (
          <Row
            key={version.id}
            title={formatInstant(version.editedAt)}
            value={formatCount(version.characterCount, 'character')}
            onPress={() => setSelectedVersion(version)}
          />
        ))}
      </Card>
      {selectedVersion && (
        <VersionSheet noteId={id} version={selectedVersion} onClose={() => setSelectedVersion(null)} />
      )}
    </FormScreen>
  );
}
