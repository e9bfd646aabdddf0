import { openLocalDatabase } from '@planner/core/database/open-local-database';
import { applyDeviceTimeZone } from '@planner/core/settings/apply-device-time-zone';
import { randomUUID } from 'node:crypto';
import { createTestClock } from './create-test-clock.ts';
import { openNodeSqlite } from './open-node-sqlite.ts';

/** Returns a CoreContext on real SQLite, with a settable clock and `subscribeToChanges`. */
export async function createTestContext({ now = undefined, timeZone = 'UTC', path = ':memory:' } = {}) {
  const localDatabase = await openLocalDatabase(openNodeSqlite(path));
  const context = { ...localDatabase, clock: createTestClock(now), createId: randomUUID };
  await applyDeviceTimeZone(context, timeZone);
  return context;
}
