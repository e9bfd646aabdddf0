import {
  createCapturingTransport,
  listEnvelopeItems,
  TEST_SENTRY_DSN,
} from '@planner/test/create-capturing-transport';
import * as Sentry from '@sentry/react-native';
import { startSentry } from './start-sentry';

const MARKER = 'zq7marker';

const envelopes = [];
let reportError;

beforeAll(() => {
  // Sentry calls the previous handler, which rethrows under Jest.
  ErrorUtils.setGlobalHandler(() => {});
  reportError = startSentry(TEST_SENTRY_DSN, { transport: createCapturingTransport(envelopes) });
});
afterAll(() => Sentry.close());

async function takeEnvelopes() {
  await Sentry.flush();
  return envelopes.splice(0);
}

test.each([
  ['a validation error', new Error(`title must be a number (was "${MARKER}")`)],
  ['a search error', Object.assign(new Error(`fts5: syntax error near "${MARKER}"`), { code: 'ERR_SQLITE' })],
  ['a message with the syntax of a stack', new SyntaxError(`Refused:\n    at ${MARKER} (home:10:30)`)],
  ['a cause', new RangeError('Failed', { cause: new Error(MARKER) })],
  ['a thrown string', MARKER],
])('%s is reported without user content', async (_title, error) => {
  reportError(error);

  const sentEnvelopes = await takeEnvelopes();
  expect(listEnvelopeItems(sentEnvelopes)).toMatchObject([{ type: 'event' }]);
  expect(JSON.stringify(sentEnvelopes)).not.toContain(MARKER);
});

test.each([
  ['Error', new TypeError(MARKER)],
  ['object', { title: MARKER }],
])('an uncaught %s is reported as a crash without user content', async (_title, error) => {
  await ErrorUtils.getGlobalHandler()(error, true);

  const sentEnvelopes = await takeEnvelopes();
  expect(listEnvelopeItems(sentEnvelopes)).toMatchObject([{ payload: { level: 'fatal' } }]);
  expect(JSON.stringify(sentEnvelopes)).not.toContain(MARKER);
});

test('an event has stack frames and no breadcrumbs, user or request', async () => {
  Sentry.addBreadcrumb({ message: MARKER });

  reportError(new URIError(MARKER));

  const [{ payload }] = listEnvelopeItems(await takeEnvelopes());
  expect(payload.exception.values[0].stacktrace.frames).not.toHaveLength(0);
  expect([payload.breadcrumbs, payload.user, payload.request]).toEqual([undefined, undefined, undefined]);
});
