import { createHelmetOptions } from './create-helmet-options.ts';

test.each([
  [undefined, ["'self'", 'wss://planner.example']],
  ['https://key@sentry.example/1', ["'self'", 'wss://planner.example', 'https://sentry.example']],
])('with webSentryDsn %s, connect-src is %j', (webSentryDsn, expectedSources) => {
  const options = createHelmetOptions({ publicUrl: 'https://planner.example', webSentryDsn });

  expect(options.contentSecurityPolicy.directives.connectSrc).toEqual(expectedSources);
});
