import {
  applyTemplate,
  expandVariables,
  listBuiltInTemplates,
  usesTitleVariable,
  type Template,
} from '@planner/core/notes/templates';
import { router } from 'expo-router';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useAccount } from '../../account/use-account';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { TextButton } from '../../ui/text-button';
import { TextField } from '../../ui/text-field';
import { useFormatters, useLocalNow } from '../time/time-hooks';
import { openNewNote, openNote } from './note-navigation';
import { useCreateNoteMutation, useListOwnTemplatesQuery } from './notes-api';

export function NewNoteSheet({ onClose }: { onClose: () => void }) {
  const { createId } = useAccount();
  const { formatDate, formatTime } = useFormatters();
  const now = useLocalNow();
  const { data: ownTemplates = [] } = useListOwnTemplatesQuery();
  const [createNote, { isLoading }] = useCreateNoteMutation();
  const [templateAwaitingTitle, setTemplateAwaitingTitle] = useState<Template | null>(null);
  const [title, setTitle] = useState('');
  const values = { date: formatDate(now.date, 'medium'), time: formatTime(now.time), title: title.trim() };

  async function createFromTemplate(template: Template): Promise<void> {
    const note = isLoading ? undefined : (await createNote(applyTemplate(template, values))).data;
    if (note !== undefined) {
      onClose();
      openNote(note.id);
    }
  }

  function openBlankNote(): void {
    onClose();
    openNewNote(createId(), 'plain');
  }

  function openTemplates(): void {
    onClose();
    router.push('/templates');
  }

  if (templateAwaitingTitle !== null) {
    const submitTitle = () => void createFromTemplate(templateAwaitingTitle);
    return (
      <Sheet title="New note" onClose={onClose}>
        <Card>
          <TextField
            label="Note title"
            value={title}
            autoFocus
            onChangeText={setTitle}
            onSubmitEditing={submitTitle}
          />
        </Card>
        <Button label="Create note" onPress={submitTitle} />
      </Sheet>
    );
  }
  return (
    <Sheet title="New note" onClose={onClose}>
      <Card>
        <Row icon={SquarePen} title="Blank note" color="accent" onPress={openBlankNote} />
      </Card>
      <Card>
        {[...ownTemplates, ...listBuiltInTemplates(ownTemplates)].map((template, index) => (
          <Row
            key={index}
            icon={LayoutTemplate}
            title={expandVariables(template.title, { ...values, title: '…' }) || 'Untitled'}
            onPress={() =>
              usesTitleVariable(template)
                ? setTemplateAwaitingTitle(template)
                : void createFromTemplate(template)
            }
          />
        ))}
      </Card>
      <TextButton label="Edit templates" onPress={openTemplates} />
    </Sheet>
  );
}
