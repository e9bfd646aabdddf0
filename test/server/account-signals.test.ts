import { startTestServer } from '../support/start-test-server.ts';

let publisher;
let subscriber;
beforeAll(async () => {
  publisher = await startTestServer();
  subscriber = await publisher.startSecondServer();
});
afterAll(() => publisher.close());

async function publishAndWait(accountId, topic) {
  const delivery = new Promise((resolve) => subscriber.context.signals.subscribe(accountId, topic, resolve));
  await publisher.context.signals.publish(accountId, topic);
  await delivery;
}

test.each([
  ['first', 'changes', 1],
  ['second', 'changes', 0],
  ['first', 'sessions', 0],
])(
  'a signal for %s/%s calls a subscriber of first/changes %i times',
  async (accountId, topic, expectedCount) => {
    const listener = vi.fn();
    subscriber.context.signals.subscribe('first', 'changes', listener);

    await publishAndWait(accountId, topic);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

test('an unsubscribed listener is not called', async () => {
  const listener = vi.fn();
  const unsubscribe = subscriber.context.signals.subscribe('first', 'changes', listener);
  unsubscribe();

  await publishAndWait('first', 'changes');

  expect(listener).not.toHaveBeenCalled();
});

test("a listener's error is reported", async () => {
  subscriber.context.signals.subscribe('third', 'changes', () => Promise.reject(new Error('Failed')));

  await publishAndWait('third', 'changes');

  await expect.poll(() => subscriber.reportedErrors).toMatchObject([{ source: 'signal changes' }]);
});

test("a subscriber in the publisher's process is called once", async () => {
  const listener = vi.fn();
  subscriber.context.signals.subscribe('fourth', 'changes', listener);

  await subscriber.context.signals.publish('fourth', 'changes');
  await publishAndWait('fourth', 'sessions');

  expect(listener).toHaveBeenCalledOnce();
});
