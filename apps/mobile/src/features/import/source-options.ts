import type { ImportSource } from '@planner/core/import/parsed-import';

export interface SourceOption {
  /** The value of the route's `source` parameter. */
  id: string;
  source: ImportSource;
  name: string;
  description: string;
  /** How to get the files out of the source. */
  instructions: string[];
  canPickDirectory: boolean;
}

export const SOURCE_OPTIONS: SourceOption[] = [
  {
    id: 'evernote',
    source: 'evernote',
    name: 'Evernote',
    description: 'Notes, tags, checklists and tasks',
    instructions: [
      'In Evernote for Mac or Windows, right-click a notebook and choose Export notebook.',
      'Pick the ENEX format.',
      'Choose the .enex files here.',
    ],
    canPickDirectory: false,
  },
  {
    id: 'notion',
    source: 'notion',
    name: 'Notion',
    description: 'Pages, and task databases as lists',
    instructions: [
      'In Notion’s workspace settings, or in a page’s menu, choose Export.',
      'Pick “Markdown & CSV” and include subpages.',
      'Choose the .zip here.',
    ],
    canPickDirectory: true,
  },
  {
    id: 'googleKeep',
    source: 'googleKeep',
    name: 'Google Keep',
    description: 'Notes, checklists and labels',
    instructions: [
      'At takeout.google.com, select only Keep.',
      'Create the export and download it.',
      'Choose the .zip or .tgz here.',
    ],
    canPickDirectory: true,
  },
  {
    id: 'todoist',
    source: 'todoist',
    name: 'Todoist',
    description: 'Projects, tasks, repeats and comments',
    instructions: [
      'In Todoist’s settings, open Backups and download one. For a single project, choose Export as CSV in its menu.',
      'Choose the .zip or .csv here.',
    ],
    canPickDirectory: false,
  },
  {
    id: 'ticktick',
    source: 'ticktick',
    name: 'TickTick',
    description: 'Lists, tasks, repeats and notes',
    instructions: [
      'In TickTick on the web, open Settings, then Account, and choose Generate Backup.',
      'Choose the .csv here.',
    ],
    canPickDirectory: false,
  },
  {
    id: 'markdown',
    source: 'markdown',
    name: 'Markdown',
    description: 'Files from Obsidian, Bear, Joplin and others',
    instructions: [
      'In Bear, back up your notes. In Joplin, export as “Markdown + Front Matter”. An Obsidian vault is ready as it is.',
      'Choose the folder, .zip or files here.',
    ],
    canPickDirectory: true,
  },
  {
    id: 'export',
    source: 'markdown',
    name: 'An earlier export',
    description: 'Restore a .zip made by this app',
    instructions: ['In Settings, tap Export .zip and save the file.', 'Choose that .zip here.'],
    canPickDirectory: true,
  },
];
