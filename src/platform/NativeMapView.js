import { Camera, Map as MapLibreMap } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../map/mapZoomLimits';
import { SourceRegistryContext } from './SourceRegistryContext';
import { subscribeToMapErrors } from './subscribeToMapErrors';

const DEFAULT_CENTER_TOLERANCE_DEG = 1e-6;
const IDLE_TIMEOUT_MS = 500;
const RENDER_TIMEOUT_MS = 2000;

const convertToPress = ({ lngLat, point }) => ({ coordinates: lngLat, point });

/**
 * Calls `callback` with the viewport, unless the camera is still the default one at 0°, 0°. iOS
 * applies the initial camera at the first layout, which in a hidden tab follows the style's load.
 */
function reportViewport(callback, { center, zoom, bounds, userInteraction = false }) {
  const isDefaultCamera = Math.hypot(...center) < DEFAULT_CENTER_TOLERANCE_DEG;
  if (!isDefaultCamera) callback?.({ center, zoom, bbox: bounds, isUserGesture: userInteraction });
}

function createHandle({ mapRef, cameraRef, renderListenerRef, sources }) {
  return {
    moveCamera({ center, zoom, durationMs = 0 }) {
      if (durationMs === 0) cameraRef.current.jumpTo({ center, zoom });
      else cameraRef.current.easeTo({ center, zoom, duration: durationMs });
    },
    // MapLibre reads an empty list of layers as every layer.
    queryFeatures: async (box, layerIds) =>
      layerIds.length === 0 ? [] : mapRef.current.queryRenderedFeatures(box, { layers: layerIds }),
    getClusterZoom: (sourceId, clusterId) =>
      sources.get(sourceId).getClusterExpansionZoom(clusterId),
    /** Resolves at the next frame with every tile. A map with nothing to redraw sends none. */
    waitForRender: () =>
      new Promise((resolve) => {
        renderListenerRef.current = resolve;
        setTimeout(resolve, RENDER_TIMEOUT_MS);
      }),
    // A data URI leaves no file behind; iOS would write one to the backed-up Documents directory.
    takeSnapshot: () => mapRef.current.createStaticMapImage({ output: 'base64' }),
  };
}

function useHiddenSources(mapRef, isStyleLoaded, hiddenSourceIds) {
  const appliedIdsRef = useRef([]);
  useEffect(() => {
    if (!isStyleLoaded) return;
    const appliedIds = appliedIdsRef.current;
    const setVisibility = (sourceId, isVisible) =>
      mapRef.current
        .setSourceVisibility(isVisible, sourceId)
        .catch((error) => console.warn(`Toggling source "${sourceId}" failed: ${error.message}`));
    appliedIds
      .filter((id) => !hiddenSourceIds.includes(id))
      .forEach((id) => setVisibility(id, true));
    hiddenSourceIds
      .filter((id) => !appliedIds.includes(id))
      .forEach((id) => setVisibility(id, false));
    appliedIdsRef.current = hiddenSourceIds;
  }, [mapRef, isStyleLoaded, hiddenSourceIds]);
}

/**
 * Returns the handlers of MapLibre's region events. iOS sends no end event for a move that a touch
 * cancels or that ends while the app is inactive, so `IDLE_TIMEOUT_MS` without movement also ends it.
 */
function useRegionHandlers(isStyleLoaded, { onViewportMove, onViewportChange }) {
  const timerRef = useRef(null);
  const endMoveRef = useRef(null);

  function endMove(viewState) {
    clearTimeout(timerRef.current);
    reportViewport(onViewportChange, viewState);
  }

  function continueMove(viewState) {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => endMoveRef.current(viewState), IDLE_TIMEOUT_MS);
    reportViewport(onViewportMove, viewState);
  }

  useEffect(() => {
    endMoveRef.current = endMove;
  });
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return {
    onRegionIsChanging: (event) => isStyleLoaded && continueMove(event.nativeEvent),
    onRegionDidChange: (event) => isStyleLoaded && endMove(event.nativeEvent),
  };
}

/**
 * A north-up MapLibre map without ornaments. `mapStyle` and `initialCamera` are read once, because
 * replacing the style of a live map can crash Android: remount by `key` instead. The children
 * mount, and the ref may be called, once `onReady` has fired.
 */
export default function NativeMapView({
  ref,
  mapStyle,
  initialCamera,
  hiddenSourceIds = [],
  isPanEnabled = true,
  children,
  ...callbacks
}) {
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const renderListenerRef = useRef(null);
  const [sources] = useState(() => new Map());
  const [styleText] = useState(() => JSON.stringify(mapStyle));
  const [initialViewState] = useState(initialCamera);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useImperativeHandle(ref, () => createHandle({ mapRef, cameraRef, renderListenerRef, sources }), [
    sources,
  ]);
  useHiddenSources(mapRef, isStyleLoaded, hiddenSourceIds);
  const regionHandlers = useRegionHandlers(isStyleLoaded, callbacks);

  const reportLoadError = useEffectEvent((failure) => callbacks.onLoadError?.(failure));
  useEffect(() => subscribeToMapErrors((failure) => reportLoadError(failure)), []);

  async function handleStyleLoad() {
    setIsStyleLoaded(true);
    // The call is rejected if the map unmounts before the native side answers.
    const viewState = await mapRef.current.getViewState().catch(() => null);
    if (!mapRef.current) return;
    if (viewState) reportViewport(callbacks.onViewportChange, viewState);
    callbacks.onReady?.();
  }

  return (
    <MapLibreMap
      ref={mapRef}
      testID="native-map"
      mapStyle={styleText}
      dragPan={isPanEnabled}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      scaleBar={false}
      onPress={(event) => callbacks.onPress?.(convertToPress(event.nativeEvent))}
      onLongPress={(event) => callbacks.onLongPress?.(convertToPress(event.nativeEvent))}
      {...regionHandlers}
      onDidFinishLoadingStyle={handleStyleLoad}
      onDidFinishRenderingFrameFully={() => renderListenerRef.current?.()}
      onDidFailLoadingMap={() => callbacks.onLoadError?.({ sourceId: null })}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_MAP_ZOOM}
        maxZoom={MAX_MAP_ZOOM}
      />
      {isStyleLoaded && <SourceRegistryContext value={sources}>{children}</SourceRegistryContext>}
    </MapLibreMap>
  );
}
