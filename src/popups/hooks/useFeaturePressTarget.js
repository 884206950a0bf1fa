import { useCallback } from 'react';

import { useApp } from '../../app/useApp';
import { usePressTarget } from '../../map/hooks/usePressTarget';
import { PRESS_RANK } from '../../map/services/findPressCandidates';
import { identifyFeature } from '../services/identifyFeature';

function getPressRank({ type }) {
  if (type.endsWith('Point')) return PRESS_RANK.point;
  return type.endsWith('LineString') ? PRESS_RANK.line : PRESS_RANK.area;
}

/** Opens the pop-up of a `layerId` feature on a tap of the memoised `mapLayerIds`. */
export function useFeaturePressTarget(layerId, mapLayerIds) {
  const { map, layers } = useApp();
  const getCandidates = useCallback(
    (renderedFeatures, { coordinates }) =>
      renderedFeatures.map(({ geometry, properties }) => {
        const { featureId } = properties;
        const { title, kind, icon, color } = identifyFeature(layerId, properties);
        return {
          key: `${layerId}/${featureId}`,
          rank: getPressRank(geometry),
          title,
          subtitle: title === kind ? layers.store.getState().layers[layerId].name : kind,
          icon,
          color,
          open: () => map.openSheet('feature', { layerId, featureId, coordinates, title }),
        };
      }),
    [map, layers, layerId],
  );
  usePressTarget({ layerIds: mapLayerIds, getCandidates });
}
