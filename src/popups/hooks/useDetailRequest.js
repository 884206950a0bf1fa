import { useEffect, useState } from 'react';

import { useApp } from '../../app/useApp';
import { padBbox } from '../../geo/bbox';
import { useIsOnline } from '../../network/useIsOnline';

const REQUEST_RADIUS_M = 100;

/**
 * Fetches the full detail of `layerId` at `coordinates` when online, and returns whether that is
 * in progress. It does nothing while `coordinates` is `null`.
 */
export function useDetailRequest(layerId, coordinates) {
  const { layers } = useApp();
  const isOnline = useIsOnline();
  const [isSettled, setIsSettled] = useState(false);
  const [longitude, latitude] = coordinates ?? [];
  const isRequired = isOnline && longitude !== undefined;

  useEffect(() => {
    if (!isRequired) return;
    const bbox = padBbox([longitude, latitude, longitude, latitude], REQUEST_RADIUS_M);
    layers.requestDetail(layerId, bbox).finally(() => setIsSettled(true));
  }, [layers, layerId, longitude, latitude, isRequired]);

  return isRequired && !isSettled;
}
