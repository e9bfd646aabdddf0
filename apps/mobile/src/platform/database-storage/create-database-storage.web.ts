import type { SqliteResult, SqliteValue } from '@planner/core/database/sqlite-connection';
import type { DatabaseStorage } from './database-storage';

type WorkerRequest =
  { type: 'execute'; sql: string; parameters: SqliteValue[] } | { type: 'close' | 'delete' };
type WorkerResponse = SqliteResult | { errorMessage: string };

/** Starts web/sqlite-worker.js, which answers requests in the order that it receives them. */
function startWorker(fileName: string) {
  const worker = new window.Worker('/sqlite-worker.js', { type: 'module', name: fileName });
  const responseHandlers: ((response: WorkerResponse) => void)[] = [];
  let terminationReason: string | null = null;

  function terminateWorker(errorMessage: string): void {
    terminationReason = errorMessage;
    worker.terminate();
    responseHandlers.splice(0).forEach((handleResponse) => handleResponse({ errorMessage }));
  }

  async function sendRequest(request: WorkerRequest): Promise<SqliteResult> {
    if (terminationReason !== null) {
      throw new Error(terminationReason);
    }
    worker.postMessage(request);
    const response = await new Promise<WorkerResponse>((resolve) => responseHandlers.push(resolve));
    if ('errorMessage' in response) {
      throw new Error(response.errorMessage);
    }
    return response;
  }

  async function stopWorker(type: 'close' | 'delete'): Promise<void> {
    await sendRequest({ type }).finally(() => terminateWorker('The SQLite worker is closed'));
  }

  worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => responseHandlers.shift()?.(data);
  worker.onerror = ({ message }) => terminateWorker(`The SQLite worker failed: ${message}`);
  return { sendRequest, stopWorker };
}

export function createDatabaseStorage(): DatabaseStorage {
  return {
    openDatabase(fileName) {
      // Otherwise the browser may evict unsent changes. Firefox prompts, so the answer is not awaited.
      void navigator.storage.persist();
      const { sendRequest, stopWorker } = startWorker(fileName);
      return Promise.resolve({
        execute: (sql, parameters) => sendRequest({ type: 'execute', sql, parameters }),
        close: () => stopWorker('close'),
      });
    },
    deleteDatabase: (fileName) => startWorker(fileName).stopWorker('delete'),
  };
}
