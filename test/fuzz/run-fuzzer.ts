import * as fc from 'fast-check';
import { startTestServer } from '../support/start-test-server.ts';
import { saveAccountBackup } from '../sync/account-backup.ts';
import { signInWithTrial } from '../sync/create-sync-client.ts';
import { historyArbitrary } from './history-arbitrary.ts';
import { runHistory } from './run-history.ts';

const START_TIME = '2027-03-08T08:00:00Z';
// A restart resets the server's rate limits, which the fuzzer would otherwise reach.
const HISTORIES_PER_RESTART = 20;

/** Throws with the seed and the smallest failing history when an invariant fails. */
export async function runFuzzer({ runCount, seed }) {
  const server = await startTestServer({ now: START_TIME });
  try {
    const user = await signInWithTrial(server);
    const resetAccount = await saveAccountBackup(server, user);
    let historyCount = 0;
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      if (++historyCount % HISTORIES_PER_RESTART === 0) {
        await server.restart();
      }
      server.clock.setNow(START_TIME);
      await resetAccount();
      await runHistory(server, user, history);
    });
    await fc.assert(property, { numRuns: runCount, seed });
  } finally {
    await server.close();
  }
}
