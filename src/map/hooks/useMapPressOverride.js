import { useEffect } from 'react';

import { useApp } from '../../app/useApp';

/** Sends every map tap to `handlePress({ coordinates, point })` while the caller is mounted. */
export function useMapPressOverride(handlePress) {
  const { store } = useApp().map;
  useEffect(() => {
    store.setState({ pressOverride: handlePress });
    return () => store.setState({ pressOverride: null });
  }, [store, handlePress]);
}
