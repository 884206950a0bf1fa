import { useMemo } from 'react';

import MapSource from '../../map/components/MapSource';
import { useMapState } from '../../map/hooks/useMapState';
import { getMarkerId } from '../../markers/getMarkerId';
import { MAP_COLORS } from '../../ui/theme';
import { useStoredFeature } from '../hooks/useStoredFeature';

const HAS_MARKER = ['has', 'markerId'];
const HAS_OUTLINE = ['!', HAS_MARKER];
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

// The marker images are registered by the layer that draws the unselected point.
const LAYERS = [
  {
    id: 'selection-casing',
    type: 'line',
    slot: 'tracks',
    filter: HAS_OUTLINE,
    layout: ROUND_LINE,
    paint: { 'line-color': MAP_COLORS.halo, 'line-width': ['+', ['get', 'lineWidth'], 3.5] },
  },
  {
    id: 'selection-line',
    type: 'line',
    slot: 'tracks',
    filter: HAS_OUTLINE,
    layout: ROUND_LINE,
    paint: { 'line-color': MAP_COLORS.accent, 'line-width': ['get', 'lineWidth'] },
  },
  {
    id: 'selection-halo',
    type: 'circle',
    slot: 'markers',
    filter: HAS_MARKER,
    paint: { 'circle-radius': 29, 'circle-color': MAP_COLORS.accent, 'circle-opacity': 0.28 },
  },
  {
    id: 'selection-marker',
    type: 'symbol',
    slot: 'markers',
    filter: HAS_MARKER,
    layout: {
      'icon-image': ['get', 'markerId'],
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
];

function createSelection(layerId, { geometry, properties }) {
  const markerId = geometry.type.endsWith('Point') ? getMarkerId(layerId, properties) : null;
  const lineWidth = geometry.type.endsWith('LineString') ? 4.5 : 2.5;
  return { type: 'Feature', geometry, properties: markerId ? { markerId } : { lineWidth } };
}

/** Highlights the whole of the feature whose pop-up is open, even when its layer is off. */
export default function SelectionLayers() {
  const params = useMapState(({ sheet }) => (sheet?.type === 'feature' ? sheet.params : null));
  const layerId = params?.layerId;
  const { feature } = useStoredFeature(layerId, params?.featureId);
  const data = useMemo(
    () => ({
      type: 'FeatureCollection',
      features: feature ? [createSelection(layerId, feature)] : [],
    }),
    [layerId, feature],
  );
  return <MapSource id="selection" data={data} layers={LAYERS} />;
}
