import { useEffect } from 'react';

import { useApp } from '../../app/useApp';

/**
 * Makes the map layers `layerIds` tappable. `getCandidates(renderedFeatures, pressEvent)` returns
 * `{ key, rank, title, subtitle, icon, color, open }` for each feature that the tap could select.
 */
export function usePressTarget({ layerIds, getCandidates }) {
  const { map } = useApp();
  useEffect(() => map.addPressTarget({ layerIds, getCandidates }), [map, layerIds, getCandidates]);
}
