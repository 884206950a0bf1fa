import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import MapNotice from '../../map/components/MapNotice';
import { useMapState } from '../../map/hooks/useMapState';
import { describeFilter, isFilterActive } from '../services/huntFishFilter';

/** Says on the map what the filter shows, so that hidden places are not taken for missing ones. */
export default function HuntFishFilterNotice() {
  const { huntFish, layers, map } = useApp();
  const filter = useStore(huntFish.store);
  const isLayerEnabled = useStore(layers.preferences, (state) => state.enabled.huntFish);
  const hasSheet = useMapState((state) => state.sheet !== null);
  if (hasSheet || !isLayerEnabled || !isFilterActive(filter)) return null;
  return (
    <MapNotice
      icon="funnel"
      message={`Filter: ${describeFilter(filter)}`}
      actionLabel="Change"
      onPress={() => map.openSheet('huntFishList')}
    />
  );
}
