import { useCallback } from 'react';

import { useApp } from '../../app/useApp';
import { estimateRegion, findRefusal } from '../services/estimateRegion';
import { useAsyncValue } from './useAsyncValue';

/**
 * Returns `{ tileCount, byteCount, refusal }` for `settings`. The tile count follows at once, and
 * the layer data and free space once `settings.bbox` has been unchanged for `delayMs`.
 */
export function useRegionEstimate(settings, delayMs) {
  const { layers, regions } = useApp();
  const { bbox } = settings;
  const loadSizes = useCallback(
    async () => ({
      layerByteCount: layers.estimateRegionData(bbox).byteCount,
      availableByteCount: await regions.getAvailableByteCount(),
    }),
    [layers, regions, bbox],
  );
  const { layerByteCount = 0, availableByteCount = Infinity } =
    useAsyncValue(loadSizes, delayMs) ?? {};
  const estimate = estimateRegion(settings, layerByteCount);
  return { ...estimate, refusal: findRefusal(estimate, availableByteCount) };
}
