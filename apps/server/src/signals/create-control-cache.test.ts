import { CONTROL_CACHE_TTL_MS, createControlCache } from './create-control-cache.ts';

let signals;
let getValue;
beforeEach(() => {
  vi.useFakeTimers();
  signals = {
    isListening: () => true,
    subscribeToAllAccounts: (_topic, listener) => (signals.emitSignal = listener),
  };
  const cache = createControlCache(signals, 'sessions');
  let loadCount = 0;
  getValue = (isReusable = () => true) =>
    cache.getValue('key', { loadValue: async () => ++loadCount, isReusable });
});
afterEach(() => vi.useRealTimers());

test('a value is loaded once', async () => {
  await getValue();

  expect(await getValue()).toBe(1);
});

test.each([
  ['after a signal', () => signals.emitSignal()],
  ['after the TTL', () => vi.advanceTimersByTime(CONTROL_CACHE_TTL_MS)],
  ['while signals are being missed', () => (signals.isListening = () => false)],
])('a value is loaded again %s', async (_, invalidateValue) => {
  await getValue();

  invalidateValue();

  expect(await getValue()).toBe(2);
});

test('a value that was loading during a signal is not reused', async () => {
  const pendingValue = getValue();
  signals.emitSignal();
  await pendingValue;

  expect(await getValue()).toBe(2);
});

test('a value that no longer passes isReusable is loaded again', async () => {
  await getValue();

  expect(await getValue(() => false)).toBe(2);
});
