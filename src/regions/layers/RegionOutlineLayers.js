import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '../../app/useApp';
import { createBboxRing } from '../../geo/bbox';
import MapSource from '../../map/components/MapSource';
import { MAP_COLORS } from '../../ui/theme';
import { isUsable } from '../services/regionStates';

const OUTLINE_LAYERS = [
  {
    id: 'region-outline-casing',
    type: 'line',
    slot: 'routes',
    paint: { 'line-color': MAP_COLORS.halo, 'line-width': 5, 'line-opacity': 0.8 },
  },
  {
    id: 'region-outline',
    type: 'line',
    slot: 'routes',
    paint: { 'line-color': MAP_COLORS.accent, 'line-width': 2, 'line-dasharray': [4, 2] },
  },
];

function createOutline(bbox) {
  const coordinates = createBboxRing(bbox);
  return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
}

/** Outlines the regions that work offline. An unfinished one has no outline. */
export default function RegionOutlineLayers() {
  const { store, preferences } = useApp().regions;
  const isVisible = useStore(preferences, (state) => state.areOutlinesVisible);
  const bboxes = useStore(
    store,
    useShallow((state) => state.regions.filter(isUsable).map((region) => region.bbox)),
  );
  const data = useMemo(
    () => ({ type: 'FeatureCollection', features: isVisible ? bboxes.map(createOutline) : [] }),
    [bboxes, isVisible],
  );
  return <MapSource id="region-outlines" data={data} layers={OUTLINE_LAYERS} />;
}
