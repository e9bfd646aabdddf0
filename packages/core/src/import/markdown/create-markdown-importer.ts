import type { ImportCollector } from '../create-import-collector.ts';
import type { SourceFile } from '../files/byte-reader.ts';
import { getFileStem } from '../files/file-path.ts';
import { readText } from '../files/read-text.ts';
import type { Importer } from '../importer.ts';
import { normalizeLineBreaks } from '../values/text.ts';
import { addTextBundle, parseBundleMetadata, type TextBundle } from './add-text-bundle.ts';
import { convertMarkdownFile } from './convert-markdown-file.ts';
import { isExportedNote, restoreNote } from './restore-note.ts';
import { restoreTasksFile } from './restore-tasks-file.ts';
import { splitFrontMatter } from './split-front-matter.ts';

const BUNDLE_PATH_PATTERN = /^(.*\.(?:textbundle|textpack|bearnote))\/(.*)$/i;

export function createMarkdownImporter(collector: ImportCollector): Importer {
  const bundlesByPath = new Map<string, TextBundle>();

  async function readBundleFile(file: SourceFile, bundlePath: string, memberPath: string): Promise<boolean> {
    if (memberPath !== 'info.json' && !memberPath.startsWith('text.')) {
      return false;
    }
    const bundle = bundlesByPath.get(bundlePath) ?? { name: getFileStem(bundlePath) };
    bundlesByPath.set(bundlePath, bundle);
    const text = normalizeLineBreaks(await readText(file));
    if (memberPath === 'info.json') {
      bundle.metadata = parseBundleMetadata(text);
    } else {
      const markdownFile = { name: bundle.name, modifiedAt: file.modifiedAt, ...splitFrontMatter(text) };
      bundle.note = convertMarkdownFile(markdownFile, collector.timeZone).note;
    }
    return true;
  }

  async function readNoteFile(file: SourceFile): Promise<void> {
    const text = await readText(file);
    const parts = splitFrontMatter(normalizeLineBreaks(text));
    if (isExportedNote(parts)) {
      // An export starts with an LF line, so a CR after one is the note's own and not a converted line break.
      const hasOwnCarriageReturns = text.startsWith('---\n') && text.includes('\r');
      await collector.addNote(restoreNote(hasOwnCarriageReturns ? splitFrontMatter(text) : parts));
      return;
    }
    const markdownFile = { name: getFileStem(file.path), modifiedAt: file.modifiedAt, ...parts };
    const { note, tasks } = convertMarkdownFile(markdownFile, collector.timeZone);
    await collector.addNoteDraft(note);
    await collector.addTaskDrafts(tasks);
  }

  return {
    pathPattern: /(\.md|\.markdown|\.mdown|\.txt|(^|\/)(info|tasks)\.json)$/i,
    noFilesMessage: 'No Markdown files were found. Choose .md files, or a folder or .zip that holds them.',
    async readFile(file) {
      const [, bundlePath, memberPath = ''] = BUNDLE_PATH_PATTERN.exec(file.path) ?? [];
      if (bundlePath !== undefined) {
        return readBundleFile(file, bundlePath, memberPath);
      }
      if (/\.json$/i.test(file.path)) {
        return restoreTasksFile(file, collector);
      }
      await readNoteFile(file);
      return true;
    },
    async addAssembledItems() {
      for (const bundle of bundlesByPath.values()) {
        await addTextBundle(bundle, collector);
      }
    },
  };
}
