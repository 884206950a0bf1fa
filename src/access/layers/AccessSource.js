import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useLayerSource } from '../../layers/hooks/useLayerSource';
import MapSource from '../../map/components/MapSource';
import { createAccessLayers } from './createAccessLayers';

const PALE_BASEMAP_IDS = ['default', 'relief'];

/** Public access land: a translucent fill, an outline and, close up, the name of each type. */
export default function AccessSource({ basemapId }) {
  const { layers } = useApp();
  const { data, visibility } = useLayerSource('publicAccess', 'polygon');
  const opacity = useStore(layers.preferences, (state) => state.accessOpacity);
  const hiddenTypeIds = useStore(layers.preferences, (state) => state.hiddenAccessTypes);
  const hasUnderlay = !PALE_BASEMAP_IDS.includes(basemapId);
  const mapLayers = useMemo(
    () => createAccessLayers({ opacity, hiddenTypeIds, visibility, hasUnderlay }),
    [opacity, hiddenTypeIds, visibility, hasUnderlay],
  );
  return <MapSource id="access" data={data} layers={mapLayers} />;
}
