export const TEST_SENTRY_DSN = 'https://key@sentry.example/1';

/** Returns a Sentry `transport` option that adds each envelope to `envelopes` and sends nothing. */
export function createCapturingTransport(envelopes) {
  return () => ({
    async send(envelope) {
      envelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  });
}

export function listEnvelopeItems(envelopes) {
  return envelopes.flatMap(([, items]) => items.map(([{ type }, payload]) => ({ type, payload })));
}
