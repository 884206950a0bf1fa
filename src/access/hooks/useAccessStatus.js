import { useMemo } from 'react';

import { measureDistanceM } from '../../geo/measure';
import { useLayerQuery } from '../../layers/hooks/useLayerQuery';
import { readAccessStatus } from '../services/readAccessStatus';

// While a new position is read, the previous result stays on screen only if it was this close.
const MAX_REUSE_DISTANCE_M = 40;

const FAILED = { status: 'failed' };

/**
 * Returns the result of `readAccessStatus` for `coordinates`, or `{ status: 'failed' }`.
 * It is `null` while loading and when `coordinates` is `null`.
 */
export function useAccessStatus(coordinates, accuracyM = 0) {
  const [longitude, latitude] = coordinates ?? [];
  const runQuery = useMemo(() => {
    if (longitude === undefined) return null;
    const query = { coordinates: [longitude, latitude], accuracyM };
    return async (layers) => ({ query, accessStatus: await readAccessStatus(layers, query) });
  }, [longitude, latitude, accuracyM]);

  const { status, value } = useLayerQuery(runQuery);
  if (status === 'failed') return FAILED;
  if (!value) return null;
  const isNearby = measureDistanceM(value.query.coordinates, coordinates) <= MAX_REUSE_DISTANCE_M;
  return isNearby ? value.accessStatus : null;
}
