import { createStore } from 'zustand/vanilla';

/** Holds the one short confirmation message that `ToastHost` shows. */
export function createToastModule() {
  const store = createStore(() => ({ toast: null }));
  return {
    store,
    show: (message) => store.setState({ toast: { message } }),
    hide: () => store.setState({ toast: null }),
  };
}
