import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { getBasemap } from '../../basemaps/basemapCatalogue';

const OFFLINE_EQUIVALENTS = { vector: 'default', imagery: 'imagery' };

/** Returns the current basemap, or the nearest one that can be downloaded. */
export function useDefaultBasemapId() {
  const basemap = getBasemap(useStore(useApp().basemaps.store, (state) => state.basemapId));
  return basemap.onlineOnly ? OFFLINE_EQUIVALENTS[basemap.tilesetId] : basemap.id;
}
