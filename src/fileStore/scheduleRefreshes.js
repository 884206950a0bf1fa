import { AppState } from 'react-native';

const MAX_AGE_MS = 15 * 60 * 1000;
const RETRY_INTERVAL_MS = 60 * 1000;

/**
 * Calls `refresh` now, on reconnection, on return to the foreground after `MAX_AGE_MS`, and every
 * `RETRY_INTERVAL_MS` while `hasFailed()`. Returns a function that stops the schedule.
 */
export function scheduleRefreshes({ connectivity, refresh, hasFailed }) {
  let refreshedAt;
  const runRefresh = () => {
    refreshedAt = Date.now();
    refresh();
  };
  const unsubscribeFromNetwork = connectivity.store.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) runRefresh();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    const isDue = hasFailed() || Date.now() - refreshedAt >= MAX_AGE_MS;
    if (appState === 'active' && isDue) runRefresh();
  });
  const retryTimer = setInterval(() => {
    if (hasFailed()) runRefresh();
  }, RETRY_INTERVAL_MS);
  runRefresh();

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(retryTimer);
  };
}
