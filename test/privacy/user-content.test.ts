import { createEvent } from '@planner/core/calendar/edit-events';
import { pushCalendarChanges } from '@planner/core/calendar/push-calendar-changes';
import { createNote } from '@planner/core/notes/create-note';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { createTask } from '@planner/core/tasks/create-task';
import { createMonitoring } from '@planner/server/monitoring/create-monitoring';
import { sql } from 'kysely';
import { createConnectedDevice, createDraft, interceptProvider } from '../calendars/calendar-device.ts';
import {
  createCapturingTransport,
  listEnvelopeItems,
  TEST_SENTRY_DSN,
} from '../support/create-capturing-transport.ts';
import { startTestServer } from '../support/start-test-server.ts';
import { findControlTables } from './find-control-tables.ts';

const MARKER = 'zq7marker';

const envelopes = [];
const originalErrors = [];
let monitoring;
let server;

beforeAll(async () => {
  const transport = createCapturingTransport(envelopes);
  monitoring = await createMonitoring({ SENTRY_DSN: TEST_SENTRY_DSN }, { transport });
  function reportError(error, source) {
    originalErrors.push(error);
    monitoring.reportError(error, source);
  }
  server = await startTestServer({ now: '2027-03-08T14:00:00Z', overrides: { reportError } });
});
afterAll(() => server.close());

/** Pushes a note and a task, first into a PostgreSQL error that quotes them and then successfully. */
async function pushMarkedItems(device) {
  const runSql = (query) =>
    server.context.accountDatabases.withDatabase(device.accountId, (database) => query.execute(database));
  await createNote(device, { title: MARKER, bodyMarkdown: `#${MARKER}` });
  await createTask(device, { title: MARKER, notes: MARKER, dueDate: '2027-03-08', dueTime: '15:00' });
  await runSql(
    sql`alter table "syncRows" add constraint failure check (entity = 'settings' or fields::text::int > 0) not valid`,
  );
  await expect(syncChanges(device)).rejects.toMatchObject({ status: 500 });
  await runSql(sql`alter table "syncRows" drop constraint failure`);
  await syncChanges(device);
}

/** Pushes one event successfully and one into a provider error that quotes it. */
async function pushMarkedEvents(device, calendarId) {
  const draft = createDraft(calendarId, { title: MARKER, location: MARKER, description: MARKER });
  await createEvent(device, draft);
  await pushCalendarChanges(device, { api: device.api });
  interceptProvider(server, 'createEvent', (_callOriginal, ...providerArguments) => {
    throw new Error(JSON.stringify(providerArguments));
  });
  await createEvent(device, draft);
  await pushCalendarChanges(device, { api: device.api });
}

beforeEach(async () => {
  const { device, event } = await createConnectedDevice(server);
  await pushMarkedItems(device);
  await pushMarkedEvents(device, event.calendarId);
  // Search runs on the device, so a query could reach the server only in the URL of a page load.
  await fetch(`${server.url}/search?query=${MARKER}`, { headers: { referer: `${server.url}/${MARKER}` } });
  await server.runJobs();
  await monitoring.flushReports();
});

test('errors that quote user content reach Sentry without it', () => {
  expect(originalErrors.filter(({ message }) => message.includes(MARKER))).toHaveLength(envelopes.length);
  expect(envelopes.length).toBeGreaterThanOrEqual(2);
  expect(JSON.stringify(envelopes)).not.toContain(MARKER);
});

test('a Sentry event has the route, error code and stack frames', () => {
  const [{ payload }] = listEnvelopeItems(envelopes);

  expect(payload).toMatchObject({
    tags: { source: 'POST /api/sync/push' },
    exception: { values: [{ value: '22P02', stacktrace: { frames: expect.any(Array) } }] },
  });
});

test('Sentry receives only error events', () => {
  expect(new Set(listEnvelopeItems(envelopes).map(({ type }) => type))).toEqual(new Set(['event']));
});

test('the server log has no user content', () => {
  expect(server.logLines.join('')).toContain('Unexpected error');
  expect(server.logLines.join('')).not.toContain(MARKER);
});

test('no control row or job has user content', async () => {
  expect(await findControlTables(server, MARKER)).toEqual([]);
});
