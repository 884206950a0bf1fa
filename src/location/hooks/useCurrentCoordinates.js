import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';

/** Returns the phone's `[lon, lat]`, or `null` when location is off or the fix is stale. */
export function useCurrentCoordinates() {
  const { location } = useApp();
  return useStore(location.store, ({ status, fix }) =>
    status === 'current' ? fix.coordinates : null,
  );
}
