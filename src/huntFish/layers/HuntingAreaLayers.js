import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useLayerSource } from '../../layers/hooks/useLayerSource';
import MapSource from '../../map/components/MapSource';
import { interpolateZoom } from '../../map/interpolateZoom';
import { pickMarkerImages } from '../../markers/markerImages';
import { HATCH_STYLES } from '../../markers/markerStyles';
import { useFeaturePressTarget } from '../../popups/hooks/useFeaturePressTarget';
import { createAreaFilter } from '../services/huntFishFilter';
import {
  HUNTING_STATUS_EXPRESSION,
  HUNTING_STATUS_IDS,
  HUNTING_STATUSES,
} from '../services/huntingRules';

const MIN_ZOOM = 7;
const IMAGES = pickMarkerImages(Object.keys(HATCH_STYLES));
const HATCH_LAYER_IDS = HUNTING_STATUS_IDS.map((statusId) => `hunting-${statusId}-hatch`);

const scaleByZoom = (value) => interpolateZoom([MIN_ZOOM, value / 2], [12, value]);

// Areas have no tint, which is the mark of access land. The most restrictive draw on top.
function createLayers(visibility, areaFilter) {
  return [...HUNTING_STATUS_IDS].reverse().flatMap((statusId) => {
    const { hatchId, color } = HUNTING_STATUSES[statusId];
    const isPermitted = statusId === 'permitted';
    const baseLayer = {
      slot: 'huntingAreas',
      minzoom: MIN_ZOOM,
      filter: ['all', ['==', HUNTING_STATUS_EXPRESSION, statusId], areaFilter],
    };
    return [
      {
        ...baseLayer,
        id: `hunting-${statusId}-hatch`,
        type: 'fill',
        layout: { visibility },
        paint: { 'fill-pattern': hatchId, 'fill-opacity': scaleByZoom(isPermitted ? 0.35 : 0.7) },
      },
      {
        ...baseLayer,
        id: `hunting-${statusId}-outline`,
        type: 'line',
        layout: { visibility, 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': scaleByZoom(isPermitted ? 1.4 : 2.2) },
      },
    ];
  });
}

export default function HuntingAreaLayers() {
  const filter = useStore(useApp().huntFish.store);
  const { data, visibility } = useLayerSource('huntFish', 'polygon');
  const layers = useMemo(
    () => createLayers(visibility, createAreaFilter(filter)),
    [visibility, filter],
  );
  useFeaturePressTarget('huntFish', HATCH_LAYER_IDS);
  return <MapSource id="huntFish-areas" data={data} images={IMAGES} layers={layers} />;
}
