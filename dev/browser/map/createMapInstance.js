import { Map as MapLibreMap } from 'maplibre-gl';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../../src/map/mapZoomLimits';

const LONG_PRESS_MS = 500;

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
  const convertToPress = ({ lngLat, point }) => ({
    coordinates: lngLat.toArray(),
    point: [point.x, point.y],
  });
  const cancelLongPress = () => clearTimeout(timer);
  function startLongPress(event) {
    cancelLongPress();
    isLongPress = false;
    timer = setTimeout(() => {
      isLongPress = true;
      getProps().onLongPress?.(convertToPress(event));
    }, LONG_PRESS_MS);
  }
  ['mousedown', 'touchstart'].forEach((type) => map.on(type, startLongPress));
  ['mouseup', 'mouseout', 'touchend', 'dragstart', 'zoomstart', 'remove'].forEach((type) =>
    map.on(type, cancelLongPress),
  );
  map.on('click', (event) => isLongPress || getProps().onPress?.(convertToPress(event)));
}

function reportMapError(event, getProps) {
  const { error, sourceId, tile } = event;
  // An error with no source and no URL is an invalid style or layer: a defect, not a failed load.
  if (!sourceId && !error.url) {
    reportError(new Error(`Invalid map style: ${error.message}`));
  } else if (!(tile && error.status === 404)) {
    getProps().onLoadError?.({ sourceId: sourceId ?? null });
  }
}

/** Creates a north-up maplibre-gl map that reports to the `MapView` callbacks of `getProps()`. */
export function createMapInstance(container, getProps) {
  const { mapStyle, initialCamera, transformRequest } = getProps();
  const map = new MapLibreMap({
    container,
    // Software WebGL in the tests is slow, so transitions are off.
    style: { ...mapStyle, transition: { duration: 0 } },
    ...initialCamera,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    fadeDuration: 0,
    transformRequest,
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
