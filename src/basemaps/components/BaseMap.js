import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useApp } from '../../app/useApp';
import { createViewport } from '../../map/services/getCameraForTarget';
import { MAP_COLORS } from '../../ui/theme';
import { useGlyphInstallation } from '../hooks/useGlyphInstallation';
import { useMapStyle } from '../hooks/useMapStyle';

/**
 * A map that shows the best available basemap. It takes the props and ref of the `MapView` service,
 * apart from the style. `onReadyChange(isReady)` says when the ref may be called.
 * `basemapId` replaces the user's choice for this map.
 */
export default function BaseMap({
  basemapId,
  initialCamera,
  onViewportChange,
  onReadyChange,
  ...props
}) {
  const { services, basemaps } = useApp();
  const { MapView } = services.map;
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState(() => createViewport(initialCamera, windowSize));
  const [readyKey, setReadyKey] = useState(null);
  const { key, mapStyle, hiddenSourceIds, liveSourceIds } = useMapStyle(viewport, basemapId);
  const areGlyphsInstalled = useGlyphInstallation();

  useEffect(() => {
    if (basemapId) basemaps.loadStyle(basemapId);
  }, [basemaps, basemapId]);

  const isReady = readyKey === key;
  useEffect(() => {
    onReadyChange?.(isReady);
    return () => onReadyChange?.(false);
  }, [isReady, onReadyChange]);

  const handleViewportChange = (nextViewport) => {
    if (String(nextViewport.bbox) !== String(viewport.bbox)) {
      setViewport(nextViewport);
      basemaps.checkProvider();
    }
    onViewportChange?.(nextViewport);
  };

  // A stored source has no tiles outside its regions, and an overlay is not the basemap.
  const handleLoadError = ({ sourceId }) => {
    if (sourceId === null || liveSourceIds.includes(sourceId)) basemaps.reportLoadError();
  };

  return (
    <View style={styles.map}>
      {areGlyphsInstalled && (
        <MapView
          key={key}
          {...props}
          mapStyle={mapStyle}
          hiddenSourceIds={hiddenSourceIds}
          initialCamera={{ center: viewport.center, zoom: viewport.zoom }}
          onReady={() => setReadyKey(key)}
          onViewportChange={handleViewportChange}
          onLoadError={handleLoadError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, backgroundColor: MAP_COLORS.sea } });
