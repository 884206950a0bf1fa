import { useEffect } from 'react';

import { useApp } from '../../app/useApp';

/**
 * Makes the map layers `layerIds` tappable. `getCandidates(renderedFeatures, pressEvent)` returns
 * `{ key, rank, title, subtitle, icon, color, open }` for each thing that the tap could mean.
 */
export function usePressTarget({ layerIds, getCandidates }) {
  const { map } = useApp();
  useEffect(() => map.addPressTarget({ layerIds, getCandidates }), [map, layerIds, getCandidates]);
}
