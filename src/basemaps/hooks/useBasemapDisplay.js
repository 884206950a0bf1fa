import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useIsOnline } from '../../network/useIsOnline';
import { chooseBasemapDisplay } from '../services/chooseBasemapDisplay';

/** Returns `chooseBasemapDisplay` for `viewport`, with the inputs that decided it as `status`. */
export function useBasemapDisplay(viewport, basemapIdOverride) {
  const { basemaps } = useApp();
  const basemapId = useStore(basemaps.store, (state) => basemapIdOverride ?? state.basemapId);
  const status = { ...useStore(basemaps.status), basemapId, isOnline: useIsOnline(), viewport };
  return { ...chooseBasemapDisplay(status), status };
}
