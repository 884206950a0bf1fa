import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { scheduleRefreshes } from './scheduleRefreshes';

const MINUTE_MS = 60000;

function startSchedule({ hasFailed = false } = {}) {
  const connectivity = { store: createStore(() => ({ isOnline: true })) };
  const addEventListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  const refresh = jest.fn();
  const stop = scheduleRefreshes({ connectivity, refresh, hasFailed: () => hasFailed });
  const [, changeAppState] = addEventListener.mock.lastCall;
  return { connectivity, refresh, stop, changeAppState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('refreshes at launch and on reconnection', () => {
  const { connectivity, refresh } = startSchedule();

  connectivity.store.setState({ isOnline: false });
  connectivity.store.setState({ isOnline: true });

  expect(refresh).toHaveBeenCalledTimes(2);
});

test.each([
  [14, 1],
  [15, 2],
])('has refreshed after a return at minute %i a total of %i times', (minutes, expectedCount) => {
  const { refresh, changeAppState } = startSchedule();
  jest.advanceTimersByTime(minutes * MINUTE_MS);

  changeAppState('active');

  expect(refresh).toHaveBeenCalledTimes(expectedCount);
});

test('retries each minute after a failure, until it is stopped', () => {
  const { refresh, stop } = startSchedule({ hasFailed: true });

  jest.advanceTimersByTime(2 * MINUTE_MS);
  stop();
  jest.advanceTimersByTime(2 * MINUTE_MS);

  expect(refresh).toHaveBeenCalledTimes(3);
});
