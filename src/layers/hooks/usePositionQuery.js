import { useMemo } from 'react';

import { BOUNDARY_ERROR_M } from '../../geo/classifyPolygons';
import { measureDistanceM } from '../../geo/measure';
import { useLayerQuery } from './useLayerQuery';

const MAX_REUSE_DISTANCE_M = 40;

/** Returns whether the `result` read at `queriedCoordinates` may be shown for a new position. */
function isReusable({ result, queriedCoordinates }, coordinates, accuracyM) {
  const movedM = measureDistanceM(queriedCoordinates, coordinates);
  if (movedM > MAX_REUSE_DISTANCE_M) return false;
  if (result.status !== 'inside') return true;
  return (result.boundaryDistanceM ?? Infinity) - movedM > accuracyM + BOUNDARY_ERROR_M;
}

/**
 * Returns `{ hasFailed, result }` for `readResult(layers, { coordinates, accuracyM })`. `result` is
 * `null` without `coordinates` and while loading. To avoid a flicker at each fix, the previous
 * result stays while a nearby position is read, but never an `inside` that may have ceased to hold.
 */
export function usePositionQuery(readResult, coordinates, accuracyM) {
  const [longitude, latitude] = coordinates ?? [];
  const runQuery = useMemo(() => {
    if (longitude === undefined) return null;
    const query = { coordinates: [longitude, latitude], accuracyM };
    return async (layers) => ({
      queriedCoordinates: query.coordinates,
      result: await readResult(layers, query),
    });
  }, [readResult, longitude, latitude, accuracyM]);

  const { status, value } = useLayerQuery(runQuery);
  const result = value && isReusable(value, coordinates, accuracyM) ? value.result : null;
  return { hasFailed: status === 'failed', result };
}
