import 'maplibre-gl/dist/maplibre-gl.css';

import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createMapInstance } from './createMapInstance';
import { MapInstanceContext } from './MapInstanceContext';

function createHandle(mapRef) {
  return {
    moveCamera({ center, zoom = mapRef.current.getZoom(), durationMs = 0 }) {
      mapRef.current.easeTo({ center, zoom, duration: durationMs });
    },
    async queryFeatures(box, layerIds) {
      const layers = layerIds.filter((layerId) => mapRef.current.getLayer(layerId));
      // Plain GeoJSON, as on a phone: the result does not say which layer drew a feature.
      return mapRef.current
        .queryRenderedFeatures(box, { layers })
        .map(({ id, geometry, properties }) => ({ type: 'Feature', id, geometry, properties }));
    },
    getClusterZoom: (sourceId, clusterId) =>
      mapRef.current.getSource(sourceId).getClusterExpansionZoom(clusterId),
    // A hidden canvas keeps its tiles, and `takeSnapshot` redraws it.
    waitForRender: async () => {},
    async takeSnapshot() {
      mapRef.current.redraw();
      return mapRef.current.getCanvas().toDataURL();
    },
  };
}

function useHiddenSources(map, hiddenSourceIds) {
  const hiddenSourcesKey = hiddenSourceIds.join();
  useEffect(() => {
    if (!map) return undefined;
    const setVisibility = (visibility) =>
      map
        .getLayersOrder()
        .filter((id) => hiddenSourcesKey.split(',').includes(map.getLayer(id).source))
        .forEach((id) => map.setLayoutProperty(id, 'visibility', visibility));
    setVisibility('none');
    return () => setVisibility('visible');
  }, [map, hiddenSourcesKey]);
}

/** The browser stand-in for `NativeMapView`. */
export default function BrowserMapView({ ref, ...props }) {
  const { children, instances, hiddenSourceIds = [], isPanEnabled = true } = props;
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const propsRef = useRef(props);
  const [loadedMap, setLoadedMap] = useState(null);

  useLayoutEffect(() => {
    propsRef.current = props;
  });
  useImperativeHandle(ref, () => createHandle(mapRef), []);
  useHiddenSources(loadedMap, hiddenSourceIds);

  useEffect(() => {
    const map = createMapInstance(containerRef.current, () => propsRef.current);
    mapRef.current = map;
    map.once('style.load', () => {
      instances.add(map);
      setLoadedMap(map);
    });
    return () => {
      instances.delete(map);
      // Deferred so that the overlays can first remove their layers.
      queueMicrotask(() => map.remove());
    };
  }, [instances]);

  useEffect(() => {
    mapRef.current.dragPan[isPanEnabled ? 'enable' : 'disable']();
  }, [isPanEnabled]);

  return (
    <View style={styles.container}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      {loadedMap && <MapInstanceContext value={loadedMap}>{children}</MapInstanceContext>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
