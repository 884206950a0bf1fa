import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { LAYER_DEFINITIONS } from '../layerDefinitions';

/** Returns the layers that the manifest lists, in panel order, each with `isEnabled`. */
export function useListedLayers() {
  const { store, preferences } = useApp().layers;
  const layersById = useStore(store, (state) => state.layers);
  const enabled = useStore(preferences, (state) => state.enabled);
  return LAYER_DEFINITIONS.map((definition) => ({
    ...definition,
    ...layersById[definition.id],
    isEnabled: enabled[definition.id],
  })).filter((layer) => layer.isListed);
}
