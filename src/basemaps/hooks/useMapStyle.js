import { useMemo, useState } from 'react';

import { useApp } from '../../app/useApp';
import { getBasemap } from '../basemapCatalogue';
import {
  assembleMapStyle,
  OUTLINE_SOURCE_ID,
  STORED_SOURCE_ID,
} from '../services/assembleMapStyle';
import { getTileZoom } from '../services/chooseBasemapDisplay';
import { useBasemapDisplay } from './useBasemapDisplay';

/** Whether `mounted` draws what `display` asks for. Remounting flashes, so it happens only if not. */
function isMountedStyleCurrent(mounted, display) {
  const { styles, reloadCount, viewport } = display.status;
  const isSameStyle =
    mounted.basemapId === display.basemapId &&
    mounted.providerStyle === styles[display.basemapId] &&
    mounted.reloadCount === reloadCount;
  if (!isSameStyle || !display.isStored) return isSameStyle;
  if (mounted.storedMaxZoom === null) return false;
  const tileZoom = getTileZoom(getBasemap(display.basemapId).tilesetId, viewport.zoom);
  return Math.min(tileZoom, mounted.storedMaxZoom) === Math.min(tileZoom, display.storedMaxZoom);
}

function describeMountedStyle({ basemapId, storedMaxZoom, status }, key) {
  const { tilesetId, onlineOnly } = getBasemap(basemapId);
  const providerStyle = status.styles[basemapId];
  const maxZooms = status.storedAreas
    .filter((area) => area.tilesetId === tilesetId)
    .map((area) => area.maxZoom);
  // Stored layers are added for regions out of view too, so panning into one needs no remount.
  const hasStoredLayers = providerStyle && !onlineOnly && maxZooms.length > 0;
  return {
    key,
    basemapId,
    providerStyle,
    reloadCount: status.reloadCount,
    storedMaxZoom: hasStoredLayers ? (storedMaxZoom ?? Math.max(...maxZooms)) : null,
  };
}

function listHiddenSourceIds({ providerStyle, storedMaxZoom }, isStored, isOutlineVisible) {
  const storedSourceIds = storedMaxZoom === null ? [] : [STORED_SOURCE_ID];
  return [
    ...(isStored ? Object.keys(providerStyle?.sources ?? {}) : storedSourceIds),
    ...(isOutlineVisible ? [] : [OUTLINE_SOURCE_ID]),
  ];
}

/**
 * Returns `{ key, mapStyle, hiddenSourceIds, liveSourceIds }` for a map that shows `viewport`.
 * `liveSourceIds` are the visible sources that read from the provider.
 * The native map cannot swap its style safely, so `key` changes whenever `mapStyle` does.
 */
export function useMapStyle(viewport, basemapId) {
  const { getUri } = useApp().services.files;
  const display = useBasemapDisplay(viewport, basemapId);
  const { isStored, isOutlineVisible } = display;
  const [mounted, setMounted] = useState(() => describeMountedStyle(display, 0));
  if (!isMountedStyleCurrent(mounted, display)) {
    setMounted(describeMountedStyle(display, mounted.key + 1));
  }
  const mapStyle = useMemo(
    () => assembleMapStyle({ ...mounted, basemap: getBasemap(mounted.basemapId), getUri }),
    [mounted, getUri],
  );
  const hiddenSourceIds = useMemo(
    () => listHiddenSourceIds(mounted, isStored, isOutlineVisible),
    [mounted, isStored, isOutlineVisible],
  );
  const liveSourceIds = isStored ? [] : Object.keys(mounted.providerStyle?.sources ?? {});
  return { key: mounted.key, mapStyle, hiddenSourceIds, liveSourceIds };
}
