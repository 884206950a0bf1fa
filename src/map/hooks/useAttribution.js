import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { formatAttribution } from '../services/formatAttribution';

/** Returns the one-line credit for the basemap and the layers that are switched on. */
export function useAttribution() {
  const { basemaps, layers } = useApp();
  const basemapId = useStore(basemaps.store, (state) => state.basemapId);
  const style = useStore(basemaps.status, (state) => state.styles[basemapId]);
  const basemapCredit = Object.values(style?.sources ?? {})[0]?.attribution;
  const layersById = useStore(layers.store, (state) => state.layers);
  const enabled = useStore(layers.preferences, (state) => state.enabled);
  const layerCredits = Object.values(layersById)
    .filter((layer) => enabled[layer.id] && layer.version > 0)
    .map((layer) => layer.attribution ?? layer.sourceBody);
  return formatAttribution([basemapCredit ?? 'LINZ CC BY 4.0', ...layerCredits]);
}
