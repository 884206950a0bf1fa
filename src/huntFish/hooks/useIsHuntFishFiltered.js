import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { isFilterActive } from '../services/huntFishFilter';

/** Returns whether a filter hides part of the hunting and fishing layer. */
export function useIsHuntFishFiltered() {
  return useStore(useApp().huntFish.store, isFilterActive);
}
