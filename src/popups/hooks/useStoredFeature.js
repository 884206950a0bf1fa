import { useMemo } from 'react';

import { useLayerQuery } from '../../layers/hooks/useLayerQuery';

/** Returns `{ status, feature }`. `feature` is `null` until it loads, and when it is not stored. */
export function useStoredFeature(layerId, featureId) {
  const runQuery = useMemo(
    () =>
      layerId
        ? async (layers) => ({
            key: `${layerId}/${featureId}`,
            feature: await layers.getFeature(layerId, featureId),
          })
        : null,
    [layerId, featureId],
  );
  const { status, value } = useLayerQuery(runQuery);
  if (status === 'failed') return { status, feature: null };
  return value?.key === `${layerId}/${featureId}`
    ? { status, feature: value.feature }
    : { status: 'loading', feature: null };
}
