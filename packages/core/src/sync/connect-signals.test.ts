import { connectSignals } from './connect-signals.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function connectToFakeSockets() {
  const sockets = [];
  const onSignal = vi.fn();
  function openSocket(options) {
    const socket = { ...options, close: vi.fn() };
    sockets.push(socket);
    return socket.close;
  }
  return {
    sockets,
    onSignal,
    ...connectSignals({ openSocket, apiUrl: 'https://planner.example', token: null, onSignal }),
  };
}

test('topics are delivered and heartbeats are not', () => {
  const { sockets, onSignal } = connectToFakeSockets();

  sockets[0].onMessage('heartbeat');
  sockets[0].onMessage('calendars');

  expect(onSignal.mock.calls).toEqual([['calendars']]);
});

test.each(['{"rows":[]}', '{"rows'])('the invalid commit %s is delivered as a plain signal', (message) => {
  const { sockets, onSignal } = connectToFakeSockets();

  sockets[0].onMessage(message);

  expect(onSignal.mock.calls).toEqual([['sync', undefined]]);
});

test('a closed socket is replaced within a second', () => {
  const { sockets } = connectToFakeSockets();

  sockets[0].onClose();
  vi.advanceTimersByTime(1000);

  expect(sockets[1]).toMatchObject({ url: 'wss://planner.example/api/signals' });
});

test('a socket that misses two heartbeats is replaced', () => {
  const { sockets } = connectToFakeSockets();

  vi.advanceTimersByTime(63_000);

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('disconnect cancels a pending reconnection', () => {
  const { sockets, disconnect } = connectToFakeSockets();
  sockets[0].onClose();

  disconnect();

  expect(vi.getTimerCount()).toBe(0);
});
