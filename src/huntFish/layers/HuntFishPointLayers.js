import { useCallback, useMemo } from 'react';

import { useApp } from '../../app/useApp';
import { formatCount } from '../../format/formatQuantity';
import { useLayerSource } from '../../layers/hooks/useLayerSource';
import MapSource from '../../map/components/MapSource';
import { usePressTarget } from '../../map/hooks/usePressTarget';
import { MAP_FONTS } from '../../map/mapFonts';
import { PRESS_RANK } from '../../map/services/findPressCandidates';
import { createMarkerLayers } from '../../markers/createMarkerLayers';
import { listMarkerIds } from '../../markers/getMarkerId';
import { pickMarkerImages } from '../../markers/markerImages';
import { HUNT_FISH_COLOR } from '../../markers/markerStyles';
import { useFeaturePressTarget } from '../../popups/hooks/useFeaturePressTarget';
import { MAP_COLORS } from '../../ui/theme';
import { useFilteredPoints } from '../hooks/useFilteredPoints';
import { useIsHuntFishFiltered } from '../hooks/useIsHuntFishFiltered';

const SOURCE_ID = 'huntFish-points';
const CLUSTER_OPTIONS = { radius: 44, maxZoom: 10 };
const CLUSTER_LAYER_IDS = ['huntFish-clusters'];
const MARKER_LAYER_IDS = ['huntFish-markers'];
const IMAGES = pickMarkerImages(listMarkerIds('huntFish'));
const IS_CLUSTER = ['has', 'point_count'];

function createLayers(visibility) {
  return [
    {
      id: 'huntFish-clusters',
      type: 'circle',
      slot: 'markers',
      filter: IS_CLUSTER,
      layout: { visibility },
      paint: {
        'circle-color': HUNT_FISH_COLOR,
        'circle-radius': ['step', ['get', 'point_count'], 13, 10, 15, 100, 18],
        'circle-stroke-color': MAP_COLORS.halo,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'huntFish-cluster-counts',
      type: 'symbol',
      slot: 'markers',
      filter: IS_CLUSTER,
      layout: {
        visibility,
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': MAP_FONTS.bold,
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': MAP_COLORS.halo },
    },
    ...createMarkerLayers('huntFish', { visibility }),
  ];
}

function createPointCollection(points) {
  const features = points.map(({ id, geometry, properties: { title, category } }) => ({
    type: 'Feature',
    geometry,
    properties: { featureId: id, title, category },
  }));
  return { type: 'FeatureCollection', features };
}

function useClusterPressTarget() {
  const { map } = useApp();
  const getCandidates = useCallback(
    (clusters) =>
      clusters.map(({ geometry, properties }) => ({
        key: `${SOURCE_ID}/${properties.cluster_id}`,
        rank: PRESS_RANK.cluster,
        title: formatCount(properties.point_count, 'hunting and fishing place'),
        subtitle: 'Zoom in to see them',
        icon: 'mci:fish',
        color: HUNT_FISH_COLOR,
        async open() {
          const zoom = await map.getView().getClusterZoom(SOURCE_ID, properties.cluster_id);
          map.closeSheet();
          map.showPoint(geometry.coordinates, zoom);
        },
      })),
    [map],
  );
  usePressTarget({ layerIds: CLUSTER_LAYER_IDS, getCandidates });
}

export default function HuntFishPointLayers() {
  const { data, visibility } = useLayerSource('huntFish', 'point');
  const layers = useMemo(() => createLayers(visibility), [visibility]);
  // Clusters form before a layer's filter applies, so the filter must act on the source's data.
  const isFiltered = useIsHuntFishFiltered();
  const { points } = useFilteredPoints({ isEnabled: isFiltered });
  const filteredData = useMemo(() => createPointCollection(points), [points]);
  useFeaturePressTarget('huntFish', MARKER_LAYER_IDS);
  useClusterPressTarget();
  return (
    <MapSource
      id={SOURCE_ID}
      data={isFiltered ? filteredData : data}
      cluster={CLUSTER_OPTIONS}
      images={IMAGES}
      layers={layers}
    />
  );
}
