import {
  createImportCollector,
  type CollectorOptions,
  type ImportCollector,
} from './create-import-collector.ts';
import { createEvernoteImporter } from './evernote/create-evernote-importer.ts';
import type { ImportFile } from './files/import-file.ts';
import { visitImportFiles } from './files/visit-import-files.ts';
import { createGoogleKeepImporter } from './google-keep/create-google-keep-importer.ts';
import type { Importer } from './importer.ts';
import { createMarkdownImporter } from './markdown/create-markdown-importer.ts';
import { createNotionImporter } from './notion/create-notion-importer.ts';
import type { ImportSource, ParsedImport } from './parsed-import.ts';
import { createTickTickImporter } from './ticktick/create-ticktick-importer.ts';
import { createTodoistImporter } from './todoist/create-todoist-importer.ts';

const IMPORTER_FACTORIES: Record<ImportSource, (collector: ImportCollector) => Importer> = {
  evernote: createEvernoteImporter,
  notion: createNotionImporter,
  googleKeep: createGoogleKeepImporter,
  todoist: createTodoistImporter,
  ticktick: createTickTickImporter,
  markdown: createMarkdownImporter,
};

export interface ImportRequest extends CollectorOptions {
  source: ImportSource;
  files: ImportFile[];
}

/**
 * Reads notes and tasks from `files` and the archives among them. An invalid file is listed in `errors`
 * and the rest are read. Rejects with an ImportLimitError past a limit, and when `signal` is aborted.
 */
export async function parseImport({ source, files, ...options }: ImportRequest): Promise<ParsedImport> {
  const collector = createImportCollector(options);
  const { result } = collector;
  const importer = IMPORTER_FACTORIES[source](collector);
  let recognizedFileCount = 0;

  await visitImportFiles(files, {
    yieldToEventLoop: collector.yieldToEventLoop,
    async onFile(file) {
      if (importer.pathPattern.test(file.path) && (await importer.readFile(file))) {
        recognizedFileCount += 1;
      }
    },
    onError: (error) => result.errors.push(error),
  });

  if (recognizedFileCount > 0) {
    await importer.addAssembledItems?.();
  } else if (result.errors.length === 0) {
    result.errors.push({ path: files[0]?.path ?? '', message: importer.noFilesMessage });
  }
  return result;
}
