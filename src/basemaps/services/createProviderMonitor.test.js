import { createProviderMonitor } from './createProviderMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports a probe that hangs as slow', () => {
  const onStatus = jest.fn();
  createProviderMonitor(() => new Promise(() => {}), onStatus).probeNow();

  jest.advanceTimersByTime(1500);

  expect(onStatus.mock.calls).toEqual([['slow']]);
});

test.each([
  [2999, 1],
  [3000, 2],
])(
  '%d ms after a probe and a view change, has made %d probes',
  async (elapsedMs, expectedCount) => {
    const probeProvider = jest.fn(async () => {});
    const monitor = createProviderMonitor(probeProvider, () => {});
    await monitor.probeNow();

    monitor.scheduleProbe();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(probeProvider).toHaveBeenCalledTimes(expectedCount);
  },
);
