import { createStore } from 'zustand/vanilla';

/** Tracks whether the phone reports a network. That is no evidence that a server will answer. */
export function createConnectivityModule({ services }) {
  const store = createStore(() => ({ isOnline: true }));
  return {
    store,
    start: () => services.network.subscribe((isOnline) => store.setState({ isOnline })),
  };
}
