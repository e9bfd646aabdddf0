import { NetworkError } from '@planner/core/api/api-errors';
import { openLocalDatabase } from '@planner/core/database/open-local-database';
import { isCheckpointUnknown } from '@planner/core/sync/call-with-checkpoint';
import { storeCommit } from '@planner/core/sync/store-commit';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { DAY_MS, MINUTE_MS } from '@planner/core/time/durations';
import { purgeTrash } from '@planner/server/sync/purge-trash';
import { sql } from 'kysely';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeSqlite } from '../support/open-node-sqlite.ts';
import { saveAccountBackup } from '../sync/account-backup.ts';
import { createSyncClient, interceptRequest, syncClients } from '../sync/create-sync-client.ts';
import { assertConvergence, assertEditsAppliedOnce } from './assert-invariants.ts';
import { createTextModel } from './create-text-model.ts';
import { OPERATIONS } from './history-arbitrary.ts';

const INJECTED_ERROR = new TypeError('Network request failed');

async function runInterruptedSync(history, { clientIndex, path, fault, concurrentSteps }) {
  const client = history.clients[clientIndex];
  interceptRequest(client, path, async (sendRequest) => {
    const isSentFirst = fault !== 'delayRequest' && fault !== 'dropRequest';
    const response = isSentFirst ? await sendRequest() : null;
    await runSteps(history, concurrentSteps);
    if (fault === 'delayResponse') {
      return response;
    }
    await response?.text();
    if (fault === 'delayRequest' || fault === 'repeatRequest') {
      return sendRequest();
    }
    throw INJECTED_ERROR;
  });
  try {
    await syncChanges(client);
  } catch (error) {
    const isInjected = error instanceof NetworkError && error.cause === INJECTED_ERROR;
    // When a concurrent step stores a commit that a restore has lost, the recovery runs in the next sync.
    if (!isInjected && !isCheckpointUnknown(error)) {
      throw error;
    }
  }
  client.fetch = fetch;
  if (fault === 'restartClient') {
    await client.database.destroy();
    Object.assign(client, await openLocalDatabase(openNodeSqlite(client.path)));
  }
}

/** Purges Trash as if its retention had passed. The user deleted this text, so it need not survive. */
async function expireTrash({ server, user, model }) {
  const { rows } = await server.context.accountDatabases.withDatabase(user.accountId, (database) =>
    sql`
      with expired as (update "syncRows" set "purgeAt" = 'epoch' where "purgeAt" is not null returning id)
      select fields from "syncRows" where id in (table expired) or fields ->> 'taskId' in (table expired)
    `.execute(database),
  );
  model.deleteWords(rows.flatMap(({ fields }) => Object.values(fields)).join(' '));
  await purgeTrash(server.context, user.accountId);
}

const STEP_RUNNERS = {
  edit: ({ clients, model }, step) =>
    OPERATIONS[step.operationName](clients[step.clientIndex], { ...step, model }),
  sync: ({ clients }, step) => syncChanges(clients[step.clientIndex]),
  interruptedSync: runInterruptedSync,
  // The client receives the latest WebSocket messages, of which some can be repeated or follow a lost one.
  async receiveCommits({ clients, commits }, step) {
    for (const commit of commits.slice(-step.commitCount)) {
      await storeCommit(clients[step.clientIndex], commit);
    }
  },
  async purgeTrash(history) {
    history.hasServerLostRows = true;
    await expireTrash(history);
  },
  async saveBackup(history) {
    history.restoreBackup = await saveAccountBackup(history.server, history.user);
  },
  async restoreBackup(history) {
    history.hasServerLostRows = true;
    await history.restoreBackup();
  },
};

async function runSteps(history, steps) {
  for (const step of steps) {
    [history.server, ...history.clients].forEach(({ clock }) => clock.advanceTime(MINUTE_MS));
    await STEP_RUNNERS[step.type](history, step);
  }
}

/** Gives every client the same rows to edit. */
const SETUP_STEPS = [
  { type: 'edit', clientIndex: 0, operationName: 'createNote' },
  { type: 'edit', clientIndex: 0, operationName: 'createRepeatingTask' },
  ...[0, 1, 2].map((clientIndex) => ({ type: 'sync', clientIndex })),
  { type: 'saveBackup' },
];

/** Runs one generated history on an empty account, and throws when an invariant fails. */
export async function runHistory(server, user, { clockOffsetDays, steps }) {
  const directory = mkdtempSync(join(tmpdir(), 'planner-fuzz-'));
  const clients = [];
  const commits = [];
  const history = { server, user, clients, commits, model: createTextModel(), hasServerLostRows: false };
  const unsubscribe = server.context.signals.subscribe(user.accountId, 'sync', ({ message }) => {
    if (message !== undefined) {
      commits.push(JSON.parse(message));
    }
  });
  // Sequential ids make a seed reproducible.
  let idCount = 0;
  const createId = () => `10000000-0000-4000-8000-${String(idCount++).padStart(12, '0')}`;
  try {
    for (const [index, offsetDays] of clockOffsetDays.entries()) {
      const now = new Date(server.clock.getNow().getTime() + offsetDays * DAY_MS).toISOString();
      const path = join(directory, `${index}.db`);
      clients.push(Object.assign(await createSyncClient(server, user, { now, path }), { createId, path }));
    }
    await runSteps(history, [...SETUP_STEPS, ...steps]);

    // A new device shows what the server holds.
    clients.push(await createSyncClient(server, user));
    await syncClients(...clients);
    await assertConvergence(clients, history.model);
    // Recovery has no base text, so it keeps both versions of an edited line.
    if (!history.hasServerLostRows) {
      await assertEditsAppliedOnce(clients[0], history.model);
    }
  } finally {
    unsubscribe();
    await Promise.all(clients.map(({ database }) => database.destroy()));
    rmSync(directory, { recursive: true });
  }
}
