import { useCallback } from 'react';

import { measureDistanceM } from '../../geo/measure';
import { useLayerQuery } from '../../layers/hooks/useLayerQuery';
import { findHuntingArea, UNKNOWN_HUNTING_AREA } from '../services/classifyHuntingArea';

// While a new position is read, the previous result stays on screen only if it was this close.
const MAX_REUSE_DISTANCE_M = 40;

/** Returns the result of `findHuntingArea` at `coordinates`, or `null` while it loads. */
export function useHuntingArea(coordinates, accuracyM = 0) {
  const [longitude, latitude] = coordinates;
  const runQuery = useCallback(
    async (layers) => {
      const position = [longitude, latitude];
      return { position, result: await findHuntingArea(layers, position, accuracyM) };
    },
    [longitude, latitude, accuracyM],
  );
  const { status, value } = useLayerQuery(runQuery);
  if (status === 'failed') return UNKNOWN_HUNTING_AREA;
  const isNearby = value && measureDistanceM(value.position, coordinates) <= MAX_REUSE_DISTANCE_M;
  return isNearby ? value.result : null;
}
