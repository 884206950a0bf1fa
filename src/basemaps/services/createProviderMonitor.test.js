import { createProviderMonitor } from './createProviderMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports a probe that hangs as slow', () => {
  const onStatus = jest.fn();
  createProviderMonitor(() => new Promise(() => {}), onStatus).probeNow();

  jest.advanceTimersByTime(1500);

  expect(onStatus.mock.calls).toEqual([['slow']]);
});

test('does not repeat a recent probe', async () => {
  const probeProvider = jest.fn(async () => {});
  const monitor = createProviderMonitor(probeProvider, () => {});
  await monitor.probeNow();

  monitor.probeIfStale();

  expect(probeProvider).toHaveBeenCalledTimes(1);
});
