import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AccessSource from '../../access/layers/AccessSource';
import { useApp } from '../../app/useApp';
import BaseMap from '../../basemaps/components/BaseMap';
import LayerDataNotice from '../../layers/components/LayerDataNotice';
import { useLayerViewport } from '../../layers/hooks/useLayerViewport';
import MapCredits from '../../map/components/MapCredits';
import Screen from '../../ui/Screen';
import RegionForm from '../components/RegionForm';
import SelectionRectangle from '../components/SelectionRectangle';
import { useDefaultBasemapId } from '../hooks/useDefaultBasemapId';
import { DEFAULT_MAX_ZOOM, DEFAULT_MIN_ZOOM, listDetailLevels } from '../services/detailLevels';
import { MAX_REGION_ZOOM } from '../services/regionSchema';
import {
  clampToView,
  createDefaultSelection,
  fitSelection,
  getSelectionBbox,
  moveCorner,
} from '../services/selectionGeometry';

// At the default text size. With larger text or a small phone, the form scrolls.
const HEADER_HEIGHT = 64;
const FORM_HEIGHT = 300;
const MIN_MAP_FRACTION = 0.42;

function AreaEditor({ preset, size }) {
  const { map } = useApp();
  const navigation = useNavigation();
  const minZoom = preset.minZoom ?? DEFAULT_MIN_ZOOM;
  const presetMaxZoom = Math.min(preset.maxZoom ?? DEFAULT_MAX_ZOOM, MAX_REGION_ZOOM);
  const [initialSelection] = useState(() =>
    preset.bbox
      ? fitSelection(preset.bbox, size)
      : createDefaultSelection(map.store.getState().viewport, size),
  );
  const [camera, setCamera] = useState(initialSelection.camera);
  const [idleViewport, setIdleViewport] = useState(null);
  useLayerViewport(idleViewport);
  const [draggedRectangle, setDraggedRectangle] = useState(initialSelection.rectangle);
  const rectangle = useMemo(() => clampToView(draggedRectangle, size), [draggedRectangle, size]);
  const [options, setOptions] = useState({
    basemapId: useDefaultBasemapId(),
    maxZoom: presetMaxZoom,
  });
  const bbox = useMemo(() => getSelectionBbox({ camera, rectangle }), [camera, rectangle]);

  const dragCorner = useCallback(
    (corner, offset) =>
      setDraggedRectangle((current) => moveCorner(clampToView(current, size), corner, offset)),
    [size],
  );

  // Memoised, so that dragging and panning do not re-render the map.
  const mapElement = useMemo(
    () => (
      <BaseMap
        basemapId={options.basemapId}
        initialCamera={initialSelection.camera}
        onViewportMove={setCamera}
        onViewportChange={(viewport) => {
          setCamera(viewport);
          setIdleViewport(viewport);
        }}
      >
        <AccessSource basemapId={options.basemapId} />
      </BaseMap>
    ),
    [options.basemapId, initialSelection],
  );

  function showRegionList() {
    navigation.popToTop();
    navigation.navigate('RegionsTab', { screen: 'Regions', pop: true });
  }

  return (
    <>
      <View style={[styles.map, size]}>
        {mapElement}
        <SelectionRectangle rectangle={rectangle} size={size} onMoveCorner={dragCorner}>
          <View style={styles.notice}>
            <LayerDataNotice isWarningOnly />
          </View>
          <MapCredits viewport={camera} style={styles.credits} />
        </SelectionRectangle>
      </View>
      <RegionForm
        settings={{ ...options, bbox, minZoom: Math.min(minZoom, options.maxZoom) }}
        initialName={preset.name}
        detailLevels={listDetailLevels(presetMaxZoom)}
        onChange={(changes) => setOptions({ ...options, ...changes })}
        onQueued={showRegionList}
      />
    </>
  );
}

/** Chooses a rectangle and downloads it. Optional params: `bbox`, `name`, `minZoom`, `maxZoom`. */
export default function RegionAreaScreen() {
  const { params = {} } = useRoute();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bodyHeight = height - insets.top - insets.bottom - HEADER_HEIGHT;
  const mapHeight = Math.max(
    bodyHeight * MIN_MAP_FRACTION,
    bodyHeight - FORM_HEIGHT * Math.max(1, fontScale),
  );
  const mapSize = useMemo(() => ({ width, height: mapHeight }), [width, mapHeight]);

  return (
    <Screen title="Choose an area" hasBackButton isScrollable={false}>
      <AreaEditor preset={params} size={mapSize} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  notice: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  credits: { position: 'absolute', left: 8, right: 8, bottom: 4 },
});
