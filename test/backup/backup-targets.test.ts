import { createDirectoryTarget } from '@planner/dev-server/backup/create-directory-target';
import { createGoogleDriveTarget } from '@planner/server/backup/create-google-drive-target';
import { randomUUID } from 'node:crypto';
import { globSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readBackupFiles } from './read-backup-files.ts';
import { startDriveMock } from './start-drive-mock.ts';

const PLAN_FILE = { name: 'Plan.md', content: 'Café ☕\n' };

function startDirectoryDrive() {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'planner-drive-'));
  onTestFinished(() => rmSync(rootDirectory, { recursive: true }));
  const deleteEntry = ({ name }) =>
    rmSync(join(rootDirectory, globSync(`**/${name}`, { cwd: rootDirectory })[0]), { recursive: true });
  return {
    target: createDirectoryTarget(rootDirectory, async () => 'user@example.com'),
    readFiles: () => readBackupFiles(rootDirectory),
    trashEntry: deleteEntry,
    deleteEntry,
  };
}

async function startGoogleDrive() {
  const { state, authorizedFetch } = await startDriveMock();
  const readContent = async (id) => (await authorizedFetch(`/drive/v3/files/${id}?alt=media`)).text();
  return {
    state,
    authorizedFetch,
    target: createGoogleDriveTarget(authorizedFetch),
    async readFiles({ directoryId }) {
      const response = await authorizedFetch(
        `/drive/v3/files?q='${directoryId}' in parents and trashed = false`,
      );
      const { files } = await response.json();
      return Object.fromEntries(
        await Promise.all(files.map(async ({ id, name }) => [name, await readContent(id)])),
      );
    },
    trashEntry: ({ id }) =>
      authorizedFetch(`/drive/v3/files/${id}`, {
        method: 'PATCH',
        headers: { 'content-type': 'application/json' },
        body: '{"trashed":true}',
      }),
    deleteEntry: ({ id }) => authorizedFetch(`/drive/v3/files/${id}`, { method: 'DELETE' }),
  };
}

/** Returns a drive whose backup directory holds PLAN_FILE at `location`. */
async function startDriveWithFile(startDrive) {
  const drive = await startDrive();
  const accountId = randomUUID();
  const directoryId = await drive.target.openDirectory({ accountId, directoryId: null });
  const location = { directoryId, noteId: randomUUID(), fileId: null };
  location.fileId = await drive.target.writeFile(location, PLAN_FILE);
  return { ...drive, accountId, directoryId, location };
}

describe.each([
  ['the local directory', startDirectoryDrive],
  ['Google Drive', startGoogleDrive],
])('the BackupTarget contract on %s', (_, startDrive) => {
  test('getOwnerEmail returns an address', async () => {
    expect(await (await startDrive()).target.getOwnerEmail()).toContain('@');
  });

  test('each note has its own file', async () => {
    const { target, directoryId, readFiles } = await startDriveWithFile(startDrive);

    await target.writeFile(
      { directoryId, noteId: randomUUID(), fileId: null },
      { name: 'Trip.md', content: 'Pack' },
    );

    expect(await readFiles({ directoryId })).toEqual({ 'Plan.md': 'Café ☕\n', 'Trip.md': 'Pack' });
  });

  test.each([
    ['known', {}],
    ['lost', { fileId: null }],
    ['stale', { fileId: 'stale' }],
  ])('a second write with a %s fileId replaces and renames the file', async (_, overrides) => {
    const { target, location, readFiles } = await startDriveWithFile(startDrive);

    await target.writeFile({ ...location, ...overrides }, { name: 'Goals.md', content: 'New' });

    expect(await readFiles(location)).toEqual({ 'Goals.md': 'New' });
  });

  test('trashFile is idempotent', async () => {
    const { target, location, readFiles } = await startDriveWithFile(startDrive);

    await target.trashFile({ ...location, fileId: null });
    await target.trashFile({ ...location, fileId: null });

    expect(await readFiles(location)).toEqual({});
  });

  test.each(['trashEntry', 'deleteEntry'])(
    'a write brings back a file after the user’s %s',
    async (action) => {
      const { target, location, readFiles, ...drive } = await startDriveWithFile(startDrive);
      await drive[action]({ id: location.fileId, name: 'Plan.md' });

      await target.writeFile(location, { name: 'Plan.md', content: 'New' });

      expect(await readFiles(location)).toEqual({ 'Plan.md': 'New' });
    },
  );

  test.each(['trashEntry', 'deleteEntry'])(
    'the directory is replaced after the user’s %s',
    async (action) => {
      const { target, accountId, directoryId, ...drive } = await startDriveWithFile(startDrive);
      await drive[action]({ id: directoryId, name: 'Daily Planner Notes' });

      expect(await target.openDirectory({ accountId, directoryId })).not.toBe(directoryId);
    },
  );

  test('the directory is found again without its id', async () => {
    const { target, accountId, directoryId } = await startDriveWithFile(startDrive);

    expect(await target.openDirectory({ accountId, directoryId: null })).toBe(directoryId);
  });

  test('another account on the same drive has its own directory', async () => {
    const { target, directoryId } = await startDriveWithFile(startDrive);

    expect(await target.openDirectory({ accountId: randomUUID(), directoryId: null })).not.toBe(directoryId);
  });
});

describe('the Google Drive adapter', () => {
  test.each([
    [403, 'storageQuotaExceeded', { reason: 'storageQuotaExceeded' }],
    [403, 'userRateLimitExceeded', { failure: 'unavailable', retryAfterMs: 30_000 }],
    [429, 'rateLimitExceeded', { failure: 'unavailable', retryAfterMs: 30_000 }],
    [403, 'insufficientPermissions', { name: 'ReauthRequiredError' }],
  ])('classifies %i %s', async (status, reason, expectedError) => {
    const { target, location, state } = await startDriveWithFile(startGoogleDrive);
    state.failure = {
      status,
      headers: { 'retry-after': '30' },
      body: { error: { code: status, errors: [{ reason }] } },
    };

    await expect(target.writeFile(location, PLAN_FILE)).rejects.toMatchObject(expectedError);
  });

  test('sends an upload that can be repeated after a token refresh', async () => {
    const { authorizedFetch, location, readFiles } = await startDriveWithFile(startGoogleDrive);
    const target = createGoogleDriveTarget(async (url, init) => {
      await new Response(init.body).text();
      return authorizedFetch(url, init);
    });

    await target.writeFile(location, { name: 'Plan.md', content: 'New' });

    expect(await readFiles(location)).toEqual({ 'Plan.md': 'New' });
  });
});
