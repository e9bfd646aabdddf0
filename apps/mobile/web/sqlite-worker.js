// Runs one SQLite database in OPFS. The SAH pool needs exclusive access to its files, so tabs take turns:
// a worker holds a Web Lock while the database is open, and closes the database when it goes idle.
import initializeSqlite from './sqlite/index.mjs';

const LOCK_NAME = 'sqlite';
const IDLE_TIMEOUT_MS = 50;
const MAX_LOCK_DURATION_MS = 1000;
const MAX_OPEN_ATTEMPTS = 50;
const OPEN_RETRY_DELAY_MS = 100;

const fileName = `/${self.name}`;
const sqlitePromise = initializeSqlite();
let lease = null;
let idleTimer;
let requestQueue = Promise.resolve();

function acquireLock() {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, () => new Promise((releaseLock) => resolve(releaseLock)))
      .catch(reject);
  });
}

async function openPool(sqlite, attemptCount = 1) {
  try {
    // Without preserveOnInitFailure, a failed start deletes every database in the pool.
    const pool = await sqlite.installOpfsSAHPoolVfs({
      preserveOnInitFailure: true,
      forceReinitIfPreviouslyFailed: true,
    });
    return await pool.unpauseVfs();
  } catch (error) {
    // The worker of a closed or reloaded tab can lose its lock before its file handles.
    if (error.name !== 'NoModificationAllowedError' || attemptCount === MAX_OPEN_ATTEMPTS) {
      throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, OPEN_RETRY_DELAY_MS));
    return openPool(sqlite, attemptCount + 1);
  }
}

async function acquireLease() {
  const sqlite = await sqlitePromise;
  const releaseLock = await acquireLock();
  let pool;
  try {
    pool = await openPool(sqlite);
    // The database, its journal and a temporary file each occupy one slot.
    await pool.reserveMinimumCapacity(pool.getFileCount() + 3);
    const database = new pool.OpfsSAHPoolDb(fileName);
    database.exec('pragma foreign_keys = on; pragma locking_mode = exclusive');
    const isInTransaction = () => sqlite.capi.sqlite3_get_autocommit(database) === 0;
    return { database, pool, releaseLock, isInTransaction, acquiredAtMs: performance.now() };
  } catch (error) {
    pool?.pauseVfs();
    releaseLock();
    throw error;
  }
}

function releaseLease() {
  const { database, pool, releaseLock } = lease;
  lease = null;
  try {
    database.close();
    pool.pauseVfs();
  } finally {
    releaseLock();
  }
}

function scheduleRelease() {
  if (lease === null || lease.isInTransaction()) {
    return;
  }
  if (performance.now() - lease.acquiredAtMs > MAX_LOCK_DURATION_MS) {
    releaseLease();
  } else {
    idleTimer = setTimeout(releaseLease, IDLE_TIMEOUT_MS);
  }
}

async function runRequest({ type, sql, parameters }) {
  lease ??= await acquireLease();
  if (type === 'execute') {
    return lease.database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  }
  if (type === 'delete') {
    lease.database.close();
    lease.pool.unlink(fileName);
    // A tab that closed during a lease leaves its journal, which holds old pages.
    lease.pool.unlink(`${fileName}-journal`);
  }
  releaseLease();
  return [];
}

async function handleRequest(request) {
  clearTimeout(idleTimer);
  try {
    self.postMessage({ rows: await runRequest(request) });
  } catch (error) {
    self.postMessage({ errorMessage: error.message });
  }
  scheduleRelease();
}

self.onmessage = ({ data }) => {
  requestQueue = requestQueue.then(() => handleRequest(data)).catch(self.reportError);
};
