import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';

/** Returns whether a filter hides part of the hunting and fishing layer. */
export function useIsHuntFishFiltered() {
  return useStore(
    useApp().huntFish.store,
    ({ activity, species }) => activity !== 'all' || species.length > 0,
  );
}
