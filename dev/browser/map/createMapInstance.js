import { Map as MapLibreMap } from 'maplibre-gl';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../../src/map/mapZoomLimits';

const LONG_PRESS_MS = 500;

const isDeviceUrl = (url) => url.startsWith(`${window.location.origin}/_device/`);

// maplibre-gl draws missing glyphs with a system font; a phone leaves the whole tile blank.
async function assertGlyphFileExists(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Glyph file ${url} is missing.`);
}

function transformRequest(network, url, resourceType) {
  if (isDeviceUrl(url)) {
    if (resourceType === 'Glyphs') assertGlyphFileExists(url);
    return { url };
  }
  return network.getIsConnected()
    ? { url, cache: 'no-store' }
    : { url: `${window.location.origin}/_offline` };
}

function readViewport(map, event) {
  return {
    center: map.getCenter().toArray(),
    zoom: map.getZoom(),
    bbox: map.getBounds().toArray().flat(),
    isUserGesture: Boolean(event.originalEvent),
  };
}

function subscribeToPresses(map, getProps) {
  let timer;
  let isLongPress = false;
  const toPress = ({ lngLat, point }) => ({
    coordinates: lngLat.toArray(),
    point: [point.x, point.y],
  });
  const cancelLongPress = () => clearTimeout(timer);
  function startLongPress(event) {
    cancelLongPress();
    isLongPress = false;
    timer = setTimeout(() => {
      isLongPress = true;
      getProps().onLongPress?.(toPress(event));
    }, LONG_PRESS_MS);
  }
  ['mousedown', 'touchstart'].forEach((type) => map.on(type, startLongPress));
  ['mouseup', 'mouseout', 'touchend', 'dragstart', 'zoomstart', 'remove'].forEach((type) =>
    map.on(type, cancelLongPress),
  );
  map.on('click', (event) => isLongPress || getProps().onPress?.(toPress(event)));
}

function reportMapError(event, getProps) {
  const { error, sourceId, tile } = event;
  // An error with no source and no URL is an invalid style or layer: a defect, not a failed load.
  if (!sourceId && !error.url) {
    reportError(new Error(`Invalid map style: ${error.message}`));
  } else if (!(tile && error.status === 404)) {
    getProps().onLoadError?.(error.message);
  }
}

/** Creates a north-up maplibre-gl map that reports to the `MapView` callbacks of `getProps()`. */
export function createMapInstance(container, getProps) {
  const { mapStyle, initialCamera, network } = getProps();
  const map = new MapLibreMap({
    container,
    style: mapStyle,
    ...initialCamera,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    fadeDuration: 0,
    transformRequest: (url, resourceType) => transformRequest(network, url, resourceType),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  subscribeToPresses(map, getProps);
  map.on('error', (event) => reportMapError(event, getProps));
  map.on('move', (event) => getProps().onViewportMove?.(readViewport(map, event)));
  map.on('moveend', (event) => getProps().onViewportChange?.(readViewport(map, event)));
  map.once('style.load', (event) => {
    getProps().onReady?.();
    getProps().onViewportChange?.(readViewport(map, event));
  });
  return map;
}
