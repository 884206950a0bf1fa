import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { getSourceKey } from '../services/createSourceWriter';

/** Returns the `data` (`null` when there is none) and `visibility` of one map source of a layer. */
export function useLayerSource(layerId, geometryType) {
  const { sourceStore, preferences } = useApp().layers;
  const data = useStore(sourceStore, (sources) => sources[getSourceKey(layerId, geometryType)]);
  const isEnabled = useStore(preferences, (state) => state.enabled[layerId]);
  return { data: data ?? null, visibility: isEnabled ? 'visible' : 'none' };
}
