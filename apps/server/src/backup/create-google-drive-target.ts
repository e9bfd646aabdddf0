import { drive, type drive_v3 } from '@googleapis/drive';
import { BACKUP_DIRECTORY_NAME } from '@planner/core/api/backup-endpoints';
import { Readable } from 'node:stream';
import { arrayBuffer } from 'node:stream/consumers';
import { ignoreFailures, ProviderError } from '../calendars/provider-error.ts';
import { readData } from '../calendars/providers/create-google-provider.ts';
import { createProviderFetch } from '../calendars/providers/create-provider-fetch.ts';
import type { BackupTarget, FileLocation } from './backup-target.ts';

const DIRECTORY_MIME_TYPE = 'application/vnd.google-apps.folder';
const NOTE_MIME_TYPE = 'text/markdown';

type FileUpload = Pick<drive_v3.Params$Resource$Files$Update, 'requestBody' | 'media'>;

/** The SDK streams an upload, but `authorizedFetch` must be able to repeat it after a token refresh. */
function bufferRequestBodies(authorizedFetch: typeof fetch): typeof fetch {
  return async (url, init) =>
    authorizedFetch(
      url,
      init?.body instanceof Readable ? { ...init, body: await arrayBuffer(init.body) } : init,
    );
}

function quoteQueryValue(value: string): string {
  return `'${value.replace(/['\\]/g, '\\$&')}'`;
}

function formatPropertyQuery(key: string, value: string): string {
  return `appProperties has { key='${key}' and value=${quoteQueryValue(value)} }`;
}

function requireField(value: string | null | undefined): string {
  if (!value) {
    throw new ProviderError('unavailable', 'missingResponseField');
  }
  return value;
}

/** Drive names are not unique, so the directory and the files are identified by their `appProperties`. */
export function createGoogleDriveTarget(authorizedFetch: typeof fetch): BackupTarget {
  const { about, files } = drive({
    version: 'v3',
    // The SDK's own retries ignore Retry-After.
    retry: false,
    fetchImplementation: createProviderFetch(bufferRequestBodies(authorizedFetch)),
  });

  async function findFileId(...conditions: string[]): Promise<string | null> {
    const query = [...conditions, 'trashed = false'].join(' and ');
    let pageToken: string | undefined;
    // A page can be empty while later pages have results.
    do {
      const page = await readData(files.list({ q: query, fields: 'nextPageToken,files(id)', pageToken }));
      if (page.files?.[0] !== undefined) {
        return requireField(page.files[0].id);
      }
      pageToken = page.nextPageToken ?? undefined;
    } while (pageToken !== undefined);
    return null;
  }

  async function createFile(upload: FileUpload): Promise<string> {
    return requireField((await readData(files.create({ ...upload, fields: 'id' }))).id);
  }

  /** Returns `fileId`, or null when there is no such file. */
  async function updateFile(fileId: string | null, upload: FileUpload): Promise<string | null> {
    if (fileId === null) {
      return null;
    }
    return readData(files.update({ ...upload, fileId })).then(() => fileId, ignoreFailures('notFound'));
  }

  async function updateNoteFile({ directoryId, noteId, fileId }: FileLocation, upload: FileUpload) {
    const conditions = [`${quoteQueryValue(directoryId)} in parents`, formatPropertyQuery('noteId', noteId)];
    return (await updateFile(fileId, upload)) ?? updateFile(await findFileId(...conditions), upload);
  }

  async function isDirectoryUsable(fileId: string): Promise<boolean> {
    const file = await readData(files.get({ fileId, fields: 'trashed' })).catch(ignoreFailures('notFound'));
    return file !== null && !file.trashed;
  }

  return {
    async getOwnerEmail() {
      return requireField((await readData(about.get({ fields: 'user(emailAddress)' }))).user?.emailAddress);
    },

    async openDirectory({ accountId, directoryId }) {
      if (directoryId !== null && (await isDirectoryUsable(directoryId))) {
        return directoryId;
      }
      const requestBody = {
        name: BACKUP_DIRECTORY_NAME,
        mimeType: DIRECTORY_MIME_TYPE,
        appProperties: { accountId },
      };
      return (await findFileId(formatPropertyQuery('accountId', accountId))) ?? createFile({ requestBody });
    },

    async writeFile(location, { name, content }) {
      const { directoryId, noteId } = location;
      const media = { mimeType: NOTE_MIME_TYPE, body: content };
      const fileId = await updateNoteFile(location, { requestBody: { name, trashed: false }, media });
      return (
        fileId ??
        createFile({ requestBody: { name, parents: [directoryId], appProperties: { noteId } }, media })
      );
    },

    async trashFile(location) {
      await updateNoteFile(location, { requestBody: { trashed: true } });
    },
  };
}
