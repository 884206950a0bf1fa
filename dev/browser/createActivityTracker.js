const isPromise = (value) => typeof value?.then === 'function';

/**
 * Counts the unfinished calls to services, so that a test can wait until the app has stopped
 * loading. `trackCalls(service)` returns a proxy of `service` whose async methods are counted.
 */
export function createActivityTracker() {
  let pendingCount = 0;
  let lastSettledAt = Date.now();

  function trackFunction(call) {
    return (...args) => {
      const result = call(...args);
      if (!isPromise(result)) return result;
      pendingCount += 1;
      return result.finally(() => {
        pendingCount -= 1;
        lastSettledAt = Date.now();
      });
    };
  }

  const trackCalls = (service) =>
    new Proxy(service, {
      get: (target, name) =>
        typeof target[name] === 'function'
          ? trackFunction(target[name].bind(target))
          : target[name],
    });

  return {
    trackFunction,
    trackCalls,
    getLastActiveAt: () => (pendingCount > 0 ? Date.now() : lastSettledAt),
  };
}
