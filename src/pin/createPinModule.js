import { createStore } from 'zustand/vanilla';

/** Holds the one dropped pin, in memory only: `store` is `{ pin: { coordinates, title } | null }`. */
export async function createPinModule({ services, map }) {
  const store = createStore(() => ({ pin: null }));

  /** Replaces the pin and opens its sheet. `title` names the place when it is known. */
  function dropPin(coordinates, { title = null } = {}) {
    store.setState({ pin: { coordinates, title } });
    services.device.triggerHaptic();
    map.openSheet('pin');
  }

  function removePin() {
    map.closeSheet();
    store.setState({ pin: null });
  }

  return { store, dropPin, removePin };
}
