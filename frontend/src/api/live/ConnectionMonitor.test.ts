import type { ConnectionState } from '../../stores/connection';
import { ConnectionMonitor } from './ConnectionMonitor';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function startMonitor() {
  const states: ConnectionState[] = [];
  const reconnectTimes: number[] = [];
  const poll = jest.fn(() => Promise.resolve(true));
  const monitor = new ConnectionMonitor(
    { poll, reconnect: () => reconnectTimes.push(Date.now()), onStateChange: (state) => states.push(state) },
    'connecting',
  );
  monitor.start();
  await jest.advanceTimersByTimeAsync(0);
  return { monitor, poll, states, reconnectTimes };
}

async function startLiveMonitor() {
  const started = await startMonitor();
  started.monitor.dispatch('stream_synced');
  started.poll.mockClear();
  return started;
}

test('polls every 20 s while live', async () => {
  const { poll } = await startLiveMonitor();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(poll).toHaveBeenCalledTimes(3);
});

test('changes to polling when the stream has not synced within 10 s', async () => {
  const { states } = await startMonitor();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(states).toEqual(['polling']);
});

test('reconnects after 1, 2, 4, 8 and 16 s, then every 30 s', async () => {
  const { monitor, reconnectTimes } = await startLiveMonitor();

  monitor.dispatch('stream_lost');
  await jest.advanceTimersByTimeAsync(91_000);

  expect(reconnectTimes).toEqual([1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]);
});

test('stops reconnecting once the stream has synced, and starts the next backoff at 1 s', async () => {
  const { monitor, reconnectTimes } = await startLiveMonitor();
  monitor.dispatch('stream_lost');
  await jest.advanceTimersByTimeAsync(3000);

  monitor.dispatch('stream_synced');
  await jest.advanceTimersByTimeAsync(47_000);
  monitor.dispatch('stream_lost');
  await jest.advanceTimersByTimeAsync(1000);

  expect(reconnectTimes).toEqual([1000, 3000, 51_000]);
});

test('one failed poll does not change to offline', async () => {
  const { poll, states } = await startLiveMonitor();

  poll.mockResolvedValueOnce(false);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(states).toEqual(['live', 'polling']);
});

test('two failed polls in a row change to offline', async () => {
  const { poll, states } = await startLiveMonitor();

  poll.mockResolvedValue(false);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(states).toEqual(['live', 'polling', 'offline']);
});

test('polls with each reconnect attempt while offline, and changes to polling when one succeeds', async () => {
  const { monitor, states } = await startLiveMonitor();

  monitor.dispatch('network_lost');
  await jest.advanceTimersByTimeAsync(1000);

  expect(states).toEqual(['live', 'offline', 'polling']);
});

test('leaves no timer after it is stopped', async () => {
  const { monitor } = await startLiveMonitor();

  monitor.stop();
  monitor.dispatch('stream_lost');

  expect(jest.getTimerCount()).toBe(0);
});
