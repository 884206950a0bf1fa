import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';

export function useMapState(selector) {
  return useStore(useApp().map.store, selector);
}
