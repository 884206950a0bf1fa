import { useMemo } from 'react';

import { useLayerSource } from '../../layers/hooks/useLayerSource';
import MapSource from '../../map/components/MapSource';
import { interpolateZoom } from '../../map/interpolateZoom';
import { useFeaturePressTarget } from '../../popups/hooks/useFeaturePressTarget';
import { MAP_COLORS } from '../../ui/theme';
import { TRACK_STYLE_EXPRESSION, TRACK_STYLES } from '../trackStyles';

const CASING_WIDTH = 2.2;
const LINE_LAYER_IDS = Object.keys(TRACK_STYLES).map((styleId) => `tracks-${styleId}`);

const scaleByZoom = (width) => interpolateZoom([7, width * 0.55], [13, width]);

// MapLibre Native cannot vary dashes by feature, so each style is a layer of its own.
function createLayers(visibility) {
  return Object.entries(TRACK_STYLES).flatMap(([styleId, { color, width, dashes, minZoom }]) => {
    const baseLayer = {
      type: 'line',
      slot: 'tracks',
      minzoom: minZoom,
      filter: ['==', TRACK_STYLE_EXPRESSION, styleId],
      layout: { visibility, 'line-join': 'round' },
    };
    const casingPaint = {
      'line-color': MAP_COLORS.halo,
      'line-opacity': 0.9,
      'line-width': scaleByZoom(width + CASING_WIDTH),
    };
    const linePaint = {
      'line-color': color,
      'line-width': scaleByZoom(width),
      'line-dasharray': dashes,
    };
    return [
      { ...baseLayer, id: `tracks-${styleId}-casing`, paint: casingPaint },
      { ...baseLayer, id: `tracks-${styleId}`, paint: linePaint },
    ];
  });
}

export default function TrackLayers() {
  const { data, visibility } = useLayerSource('tracks', 'line');
  const layers = useMemo(() => createLayers(visibility), [visibility]);
  useFeaturePressTarget('tracks', LINE_LAYER_IDS);
  return <MapSource id="tracks-lines" data={data} layers={layers} />;
}
