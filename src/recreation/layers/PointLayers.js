import { useMemo } from 'react';

import { useLayerSource } from '../../layers/hooks/useLayerSource';
import { getLayerDefinition } from '../../layers/layerDefinitions';
import MapSource from '../../map/components/MapSource';
import { interpolateZoom } from '../../map/interpolateZoom';
import { createMarkerLayers } from '../../markers/createMarkerLayers';
import { listMarkerIds } from '../../markers/getMarkerId';
import { pickMarkerImages } from '../../markers/markerImages';
import { useFeaturePressTarget } from '../../popups/hooks/useFeaturePressTarget';
import { MAP_COLORS } from '../../ui/theme';

// Further out, badges would hide the access land, so points are dots.
const BADGE_MIN_ZOOM = 9;
const OVERLAP_MIN_ZOOM = 12;

function createLayers(layerId, visibility) {
  const dotLayer = {
    id: `${layerId}-dots`,
    type: 'circle',
    slot: 'markers',
    minzoom: 6,
    maxzoom: OVERLAP_MIN_ZOOM,
    layout: { visibility },
    paint: {
      'circle-color': getLayerDefinition(layerId).color,
      'circle-radius': interpolateZoom([6, 2], [BADGE_MIN_ZOOM, 4]),
      'circle-stroke-color': MAP_COLORS.halo,
      'circle-stroke-width': 1,
    },
  };
  const markerOptions = { visibility, minZoom: BADGE_MIN_ZOOM, overlapMinZoom: OVERLAP_MIN_ZOOM };
  return [dotLayer, ...createMarkerLayers(layerId, markerOptions)];
}

/** Draws the points of `layerId`. A badge that has no room leaves its dot showing. */
export default function PointLayers({ layerId }) {
  const { data, visibility } = useLayerSource(layerId, 'point');
  const images = useMemo(() => pickMarkerImages(listMarkerIds(layerId)), [layerId]);
  const layers = useMemo(() => createLayers(layerId, visibility), [layerId, visibility]);
  const mapLayerIds = useMemo(() => [`${layerId}-markers`, `${layerId}-dots`], [layerId]);
  useFeaturePressTarget(layerId, mapLayerIds);
  return <MapSource id={`${layerId}-points`} data={data} images={images} layers={layers} />;
}
