import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { measureDistanceM } from '../../geo/measure';
import { readAccessStatus } from '../services/readAccessStatus';

// While a new position is read, the previous result stays on screen only if it was this close.
const MAX_REUSE_DISTANCE_M = 40;

/**
 * Returns the result of `readAccessStatus` for `coordinates`, or `{ status: 'failed' }`.
 * It is `null` while loading and when `coordinates` is `null`.
 */
export function useAccessStatus(coordinates, accuracyM = 0) {
  const { layers } = useApp();
  const dataRevision = useStore(layers.store, (state) => state.dataRevision);
  const [result, setResult] = useState(null);
  const [longitude, latitude] = coordinates ?? [];

  useEffect(() => {
    if (longitude === undefined) return undefined;
    const controller = new AbortController();
    const query = { coordinates: [longitude, latitude], accuracyM, signal: controller.signal };
    readAccessStatus(layers, query)
      .catch(() => ({ status: 'failed' }))
      .then((accessStatus) => {
        if (!controller.signal.aborted) setResult({ coordinates: query.coordinates, accessStatus });
      });
    return () => controller.abort();
  }, [layers, longitude, latitude, accuracyM, dataRevision]);

  if (!coordinates || !result) return null;
  const isNearby = measureDistanceM(result.coordinates, coordinates) <= MAX_REUSE_DISTANCE_M;
  return isNearby ? result.accessStatus : null;
}
