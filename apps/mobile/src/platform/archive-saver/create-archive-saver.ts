import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ArchiveSaver } from './archive-saver';

const EXPORT_DIRECTORY_NAME = 'export';

function deleteArchive(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
}

/** On Android the receiving app reads the file after shareAsync resolves, so the next export deletes it. */
function createExportFile(fileName: string): File {
  deleteArchive();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  return file;
}

export function createArchiveSaver(): ArchiveSaver {
  return {
    async saveArchive(fileName, writeArchive) {
      const file = createExportFile(fileName);
      const handle = file.open(FileMode.WriteOnly);
      try {
        await writeArchive((bytes) => handle.writeBytes(bytes));
      } finally {
        handle.close();
      }
      await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    },
    deleteArchive,
  };
}
