/**
 * The `network` and `fetch` services over one switch. `network.setConnected(false)` notifies the
 * subscribers, aborts the requests in flight and fails new ones, as airplane mode does.
 */
export function createSwitchableNetwork(sendRequest, isInitiallyConnected = true) {
  const listeners = new Set();
  let isConnected = isInitiallyConnected;
  let connectionController = new AbortController();

  const network = {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    getIsConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      if (!isConnected) {
        connectionController.abort(new TypeError('Network request failed'));
        connectionController = new AbortController();
      }
      listeners.forEach((listener) => listener(isConnected));
    },
  };

  async function fetch(url, init = {}) {
    if (!isConnected) throw new TypeError('Network request failed');
    const signal = AbortSignal.any([connectionController.signal, init.signal].filter(Boolean));
    return sendRequest(url, { ...init, signal });
  }

  return { network, fetch };
}
