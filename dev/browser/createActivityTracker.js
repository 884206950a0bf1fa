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

  // A request is unfinished until its body has arrived. The app sees a failure on its own copy.
  const readBody = trackFunction((response) => response.arrayBuffer().catch(() => {}));
  const trackFetch = (fetch) =>
    trackFunction(async (url, init) => {
      const response = await fetch(url, init);
      readBody(response.clone());
      return response;
    });

  const trackCalls = (service) =>
    new Proxy(service, {
      get: (target, name) =>
        typeof target[name] === 'function'
          ? trackFunction(target[name].bind(target))
          : target[name],
    });

  return {
    trackFetch,
    trackCalls,
    getLastActiveAt: () => (pendingCount > 0 ? Date.now() : lastSettledAt),
  };
}
