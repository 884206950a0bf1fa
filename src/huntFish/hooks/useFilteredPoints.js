import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useLayerQuery } from '../../layers/hooks/useLayerQuery';
import { filterPoints } from '../services/huntFishFilter';

const queryPoints = (layers) => layers.listPoints('huntFish');

/** Returns `{ status, points }`: the stored access points that pass the filter. */
export function useFilteredPoints({ isEnabled = true } = {}) {
  const filter = useStore(useApp().huntFish.store);
  const { status, value } = useLayerQuery(isEnabled ? queryPoints : null);
  const points = useMemo(() => filterPoints(value ?? [], filter), [value, filter]);
  return { status, points };
}
