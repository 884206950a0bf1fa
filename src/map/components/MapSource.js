import { useMemo } from 'react';

import { useApp } from '../../app/useApp';
import { getAnchorLayerId } from '../layerSlots';

/**
 * Draws GeoJSON `data` (an object or a file URI) with style-spec `layers`, each naming its `slot`.
 * Pass `null`, not an empty collection, while a file is awaited.
 * Keep it mounted and switch a layer off through `layout.visibility`.
 */
export default function MapSource({ layers, ...props }) {
  const { MapOverlay } = useApp().services.map;
  const anchoredLayers = useMemo(
    () => layers.map(({ slot, ...layer }) => ({ ...layer, beforeId: getAnchorLayerId(slot) })),
    [layers],
  );
  return <MapOverlay {...props} layers={anchoredLayers} />;
}
