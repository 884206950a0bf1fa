import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useFeaturePressTarget } from '../../popups/hooks/useFeaturePressTarget';
import AccessSource from './AccessSource';
import { PRESSABLE_LAYER_IDS } from './createAccessLayers';

/** Public access land on the main map, where a tap opens its pop-up. */
export default function AccessLayers() {
  const basemapId = useStore(useApp().basemaps.store, (state) => state.basemapId);
  useFeaturePressTarget('publicAccess', PRESSABLE_LAYER_IDS);
  return <AccessSource basemapId={basemapId} />;
}
