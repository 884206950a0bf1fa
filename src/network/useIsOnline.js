import { useStore } from 'zustand';

import { useApp } from '../app/useApp';

export function useIsOnline() {
  return useStore(useApp().connectivity.store, (state) => state.isOnline);
}
