import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useIsOnline } from '../../network/useIsOnline';
import { chooseBasemapDisplay } from '../services/chooseBasemapDisplay';

/** Returns the inputs of `chooseBasemapDisplay`, apart from the viewport. */
export function useBasemapStatus(basemapIdOverride) {
  const { basemaps } = useApp();
  const basemapId = useStore(basemaps.store, (state) => basemapIdOverride ?? state.basemapId);
  return { ...useStore(basemaps.status), basemapId, isOnline: useIsOnline() };
}

/** Returns `chooseBasemapDisplay` for `viewport`, with the inputs that decided it as `status`. */
export function useBasemapDisplay(viewport, basemapIdOverride) {
  const status = { ...useBasemapStatus(basemapIdOverride), viewport };
  return { ...chooseBasemapDisplay(status), status };
}
