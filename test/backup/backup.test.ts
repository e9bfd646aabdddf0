import {
  connectBackupEndpoint,
  disconnectBackupEndpoint,
  getBackupEndpoint,
} from '@planner/core/api/backup-endpoints';
import { updateEntity } from '@planner/core/database/write-entities';
import { createNote } from '@planner/core/notes/create-note';
import { deleteNote } from '@planner/core/notes/note-status';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { HOUR_MS, MINUTE_MS } from '@planner/core/time/durations';
import { NOTES_PER_JOB } from '@planner/server/backup/back-up-notes';
import { BACKUP_DEBOUNCE_MS, scheduleBackupAfterPush } from '@planner/server/backup/backup-jobs';
import { ProviderError } from '@planner/server/calendars/provider-error';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createEmail, requestConsent, revokeAccess } from '../calendars/calendar-device.ts';
import { test as syncTest } from '../sync/fixtures.ts';
import { readBackupFiles } from './read-backup-files.ts';

/** `backup` is on. Its `onWrite` receives each file before the drive does, and can throw. */
const test = syncTest.extend({
  backup: async ({ server, phone }, use) => {
    const email = createEmail();
    const driveDirectory = join(server.dependencies.fakeDriveDirectory, encodeURIComponent(email));
    const backup = {
      email,
      driveDirectory,
      onWrite: vi.fn(),
      listFileNames: () => Object.keys(readBackupFiles(driveDirectory)),
      getState: async () => (await phone.api.call(getBackupEndpoint, {})).backup,
      async connectDrive() {
        await phone.api.call(connectBackupEndpoint, await requestConsent(phone, { email }, 'googleDrive'));
        await server.runJobs();
      },
      async syncAndWait(durationMs = BACKUP_DEBOUNCE_MS) {
        await syncChanges(phone);
        server.clock.advanceTime(durationMs);
        await server.runJobs();
      },
    };
    server.context.createBackupTarget = (authorizedFetch) => {
      const target = server.dependencies.createBackupTarget(authorizedFetch);
      async function writeFile(location, file) {
        await backup.onWrite(file);
        return target.writeFile(location, file);
      }
      return { ...target, writeFile };
    };
    await backup.connectDrive();
    await use(backup);
    await phone.api.call(disconnectBackupEndpoint, {});
    expect(server.reportedErrors.splice(0)).toEqual([]);
  },
  /** A note that is in the drive as Plan.md. */
  note: async ({ phone, backup }, use) => {
    const note = await createNote(phone, { title: 'Plan', bodyMarkdown: 'Old' });
    await backup.syncAndWait();
    backup.onWrite.mockClear();
    await use(note);
  },
});

test('turning backup on uploads more existing notes than one job handles', async ({ phone, backup }) => {
  await phone.api.call(disconnectBackupEndpoint, {});
  for (let index = 0; index <= NOTES_PER_JOB; index++) {
    await createNote(phone, { title: `Note ${index}` });
  }
  await syncChanges(phone);

  await backup.connectDrive();

  expect(backup.listFileNames()).toHaveLength(NOTES_PER_JOB + 1);
  expect(await backup.getState()).toMatchObject({ status: 'ok', lastSuccessAt: '2027-03-08T20:00:00.000Z' });
});

test('edits within the debounce period cause one upload', async ({ phone, backup, note }) => {
  for (const bodyMarkdown of ['First', 'Second']) {
    await updateEntity(phone, 'notes', note.id, { bodyMarkdown });
    await backup.syncAndWait(BACKUP_DEBOUNCE_MS / 2);
  }

  expect(backup.onWrite).toHaveBeenCalledOnce();
  expect(readBackupFiles(backup.driveDirectory)['Plan.md']).toMatch(/^---\ntitle: "Plan"\n.*---\nSecond$/s);
});

test.for([
  ['PLAN', 'PLAN.md'],
  ['../Q1: goals', 'Q1 goals.md'],
])('the new title %s renames the file to %s', async ([title, expectedName], { phone, backup, note }) => {
  await updateEntity(phone, 'notes', note.id, { title });

  await backup.syncAndWait();

  expect(backup.listFileNames()).toEqual([expectedName]);
});

test('titles that differ only in case get unique file names', async ({ phone, backup, note }) => {
  await createNote(phone, { title: note.title.toLowerCase() });

  await backup.syncAndWait();

  expect(backup.listFileNames()).toEqual(['Plan.md', 'plan (2).md']);
});

test('a deleted note moves to the trash of the drive', async ({ phone, backup, note }) => {
  await deleteNote(phone, note.id);

  await backup.syncAndWait();

  expect(backup.listFileNames()).toEqual([]);
  expect(Object.keys(readBackupFiles(backup.driveDirectory, '*/Trash'))).toEqual(['Plan.md']);
});

test('a removed directory is filled again with every note', async ({ phone, backup, note }) => {
  rmSync(backup.driveDirectory, { recursive: true });
  await createNote(phone, { title: 'Trip' });

  await backup.syncAndWait();

  expect(backup.listFileNames()).toEqual([`${note.title}.md`, 'Trip.md']);
});

test.for([
  ['storageFull', new ProviderError('forbidden', 'storageQuotaExceeded'), HOUR_MS],
  ['unavailable', new ProviderError('unavailable'), 5 * MINUTE_MS],
  ['notesRefused', new ProviderError('invalid'), HOUR_MS],
])('a note stays queued while the status is %s', async ([status, error, retryDelayMs], { phone, backup }) => {
  backup.onWrite.mockRejectedValueOnce(error);
  await createNote(phone, { title: 'Plan' });
  await backup.syncAndWait();
  expect(await backup.getState()).toMatchObject({ status, failedNoteCount: 1 });

  await backup.syncAndWait(retryDelayMs);

  expect(backup.listFileNames()).toEqual(['Plan.md']);
  expect(await backup.getState()).toMatchObject({ status: 'ok', failedNoteCount: 0 });
});

test.for(['invalid', 'unavailable'])(
  'a note that always fails as %s does not block others',
  async (failure, { phone, backup }) => {
    backup.onWrite.mockImplementation(
      ({ name }) => name === 'Bad.md' && Promise.reject(new ProviderError(failure)),
    );
    await createNote(phone, { title: 'Bad' });
    await createNote(phone, { title: 'Good' });

    await backup.syncAndWait();
    await backup.syncAndWait(5 * MINUTE_MS);

    expect(backup.listFileNames()).toEqual(['Good.md']);
  },
);

test('Retry-After also delays later edits', async ({ phone, backup }) => {
  backup.onWrite.mockRejectedValueOnce(new ProviderError('unavailable', null, 20 * MINUTE_MS));
  await createNote(phone, { title: 'Plan' });
  await backup.syncAndWait();
  await createNote(phone, { title: 'Trip' });

  await backup.syncAndWait(19 * MINUTE_MS);
  expect(backup.listFileNames()).toEqual([]);

  await backup.syncAndWait(MINUTE_MS);
  expect(backup.listFileNames()).toEqual(['Plan.md', 'Trip.md']);
});

test('reconnecting after revoked access updates the same files', async ({ server, phone, backup, note }) => {
  revokeAccess(server, backup.email);
  await updateEntity(phone, 'notes', note.id, { title: 'Goals' });
  await backup.syncAndWait();
  expect(await backup.getState()).toMatchObject({ status: 'needsReauth' });

  await backup.connectDrive();

  expect(backup.listFileNames()).toEqual(['Goals.md']);
});

test('turning backup off stops a running job and keeps the files', async ({ phone, backup }) => {
  backup.onWrite.mockImplementationOnce(() => phone.api.call(disconnectBackupEndpoint, {}));
  await createNote(phone, { title: 'Plan' });
  await createNote(phone, { title: 'Trip' });

  await backup.syncAndWait();

  expect(backup.listFileNames()).toEqual(['Plan.md']);
});

test('turning backup off revokes the token', async ({ server, phone, backup }) => {
  const { latestTokens, revokedTokens } = server.dependencies.fakeOAuth;

  await phone.api.call(disconnectBackupEndpoint, {});
  await server.runJobs();

  expect(revokedTokens).toContain(latestTokens.get(backup.email).refreshToken);
});

test('a push without backup causes no account query and no job', async ({ server: { context }, user }) => {
  const withDatabase = vi.spyOn(context.accountDatabases, 'withDatabase');
  const enqueue = vi.spyOn(context.jobs, 'enqueue');

  await scheduleBackupAfterPush(context, user.accountId, [{ entity: 'notes' }]);

  expect(withDatabase).not.toHaveBeenCalled();
  expect(enqueue).not.toHaveBeenCalled();
});
