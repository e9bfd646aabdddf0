import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import type { Note } from './note.ts';

export type Template = Pick<Note, 'title' | 'bodyMarkdown'>;
export type TemplateValues = Record<'date' | 'time' | 'title', string>;

const VARIABLE_PATTERN = /\{\{ *(date|time|title) *\}\}/gi;

const BUILT_IN_TEMPLATES: Template[] = [
  {
    title: 'Meeting',
    bodyMarkdown:
      '{{title}}, {{date}} at {{time}} #meeting\n\n## Agenda\n- \n\n## Decisions\n- \n\n## Action items\n- [ ] ',
  },
  {
    title: 'Project',
    bodyMarkdown:
      '{{title}} started on {{date}}. #project\n\n## Goal\n\n\n## Next steps\n- [ ] \n\n## Open questions\n- ',
  },
  {
    title: 'Journal {{date}}',
    bodyMarkdown: '## On my mind\n\n\n## Grateful for\n- \n\n## Tomorrow\n- [ ] \n\n#journal',
  },
  {
    title: 'Weekly review {{date}}',
    bodyMarkdown: '## What went well\n- \n\n## What to change\n- \n\n## Next week\n- [ ] \n\n#review',
  },
];

/** A user's template replaces the built-in one with the same title. */
export function listBuiltInTemplates(ownTemplates: Template[]): Template[] {
  return BUILT_IN_TEMPLATES.filter(({ title }) => !ownTemplates.some((template) => template.title === title));
}

export function listOwnTemplates({ database }: CoreContext): Promise<(Template & Pick<Note, 'id'>)[]> {
  return (
    database
      .selectFrom('notes')
      .select(['id', 'title', 'bodyMarkdown'])
      // A literal, so that SQLite uses the partial index templateNotes.
      .where('kind', '=', sql.lit('template'))
      .where('deleted', '=', false)
      .orderBy('title')
      .execute()
  );
}

/** Returns true when the user must supply a title. Otherwise the note takes the template's own. */
export function usesTitleVariable({ title, bodyMarkdown }: Template): boolean {
  return /\{\{ *title *\}\}/i.test(title + bodyMarkdown);
}

export function expandVariables(text: string, values: TemplateValues): string {
  return text.replace(
    VARIABLE_PATTERN,
    (_match, name: string) => values[name.toLowerCase() as keyof TemplateValues],
  );
}

/** Returns the title and body of a note made from `template`. */
export function applyTemplate(template: Template, values: TemplateValues): Template {
  const hasTitlePattern = usesTitleVariable({ ...template, bodyMarkdown: '' });
  const title =
    hasTitlePattern || values.title === '' ? expandVariables(template.title, values).trim() : values.title;
  return {
    title,
    bodyMarkdown: expandVariables(template.bodyMarkdown, { ...values, title: values.title || title }),
  };
}
