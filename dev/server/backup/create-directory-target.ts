import { BACKUP_DIRECTORY_NAME } from '@planner/core/api/backup-endpoints';
import type { BackupTarget, FileLocation } from '@planner/server/backup/backup-target';
import { type } from 'arktype';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const INDEX_FILE_NAME = '.index.json';

/** What a real drive keeps as metadata: the directory's id, and the note id of each file name. */
const parseIndex = type('string.json.parse').to({ directoryId: 'string', noteIds: 'Record<string, string>' });
type DirectoryIndex = typeof parseIndex.infer;

async function readIndex(directory: string): Promise<DirectoryIndex> {
  return parseIndex.assert(await readFile(join(directory, INDEX_FILE_NAME), 'utf8'));
}

function writeIndex(directory: string, index: DirectoryIndex): Promise<void> {
  return writeFile(join(directory, INDEX_FILE_NAME), JSON.stringify(index));
}

/** Writes to `<rootDirectory>/<email>/<account id>/Daily Planner Notes`, with the trash in `Trash` beside it. */
export function createDirectoryTarget(
  rootDirectory: string,
  getOwnerEmail: () => Promise<string>,
): BackupTarget {
  const directoriesById = new Map<string, string>();

  async function locateFile({ directoryId, noteId }: FileLocation) {
    const directory = directoriesById.get(directoryId);
    if (directory === undefined) {
      throw new Error(`directoryId ${directoryId} is not a result of openDirectory`);
    }
    const entries = Object.entries((await readIndex(directory)).noteIds);
    const fileName = entries.find(([name, id]) => id === noteId && existsSync(join(directory, name)))?.[0];
    return {
      directory,
      fileName,
      otherNoteIds: Object.fromEntries(entries.filter(([, id]) => id !== noteId)),
    };
  }

  return {
    getOwnerEmail,

    async openDirectory({ accountId }) {
      const driveName = encodeURIComponent(await getOwnerEmail());
      const directory = join(rootDirectory, driveName, accountId, BACKUP_DIRECTORY_NAME);
      if (!existsSync(join(directory, INDEX_FILE_NAME))) {
        await mkdir(directory, { recursive: true });
        await writeIndex(directory, { directoryId: randomUUID(), noteIds: {} });
      }
      const { directoryId } = await readIndex(directory);
      directoriesById.set(directoryId, directory);
      return directoryId;
    },

    async writeFile(location, { name, content }) {
      const { directoryId, noteId } = location;
      const { directory, fileName, otherNoteIds } = await locateFile(location);
      if (fileName !== undefined) {
        await rm(join(directory, fileName));
      }
      await writeFile(join(directory, name), content);
      await writeIndex(directory, { directoryId, noteIds: { ...otherNoteIds, [name]: noteId } });
      return noteId;
    },

    async trashFile(location) {
      const { directory, fileName } = await locateFile(location);
      if (fileName !== undefined) {
        const trashDirectory = join(directory, '..', 'Trash');
        await mkdir(trashDirectory, { recursive: true });
        await rename(join(directory, fileName), join(trashDirectory, fileName));
      }
    },
  };
}
