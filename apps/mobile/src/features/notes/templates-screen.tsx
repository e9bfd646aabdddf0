import { listBuiltInTemplates, type Template } from '@planner/core/notes/templates';
import Plus from 'lucide-react-native/icons/plus';
import { useAccount } from '../../account/use-account';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { openNewNote, openNote } from './note-navigation';
import { useCreateNoteMutation, useListOwnTemplatesQuery } from './notes-api';

export function TemplatesScreen() {
  const { createId } = useAccount();
  const { data: ownTemplates = [] } = useListOwnTemplatesQuery();
  const builtInTemplates = listBuiltInTemplates(ownTemplates);
  const [createNote] = useCreateNoteMutation();

  async function editCopy(template: Template): Promise<void> {
    const { data: note } = await createNote({ ...template, kind: 'template' });
    if (note !== undefined) {
      openNote(note.id);
    }
  }

  return (
    <FormScreen title="Templates">
      <SectionHeader title="Your templates" />
      <Card>
        {ownTemplates.map(({ id, title }) => (
          <Row key={id} title={title || 'Untitled'} hasChevron onPress={() => openNote(id)} />
        ))}
        <Row
          icon={Plus}
          title="New template"
          color="accent"
          onPress={() => openNewNote(createId(), 'template')}
        />
      </Card>
      {builtInTemplates.length > 0 && <SectionHeader title="Built in" />}
      <Card>
        {builtInTemplates.map((template) => (
          <Row
            key={template.title}
            title={template.title}
            value="Customize"
            onPress={() => void editCopy(template)}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
